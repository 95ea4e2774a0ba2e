import type { english } from './en';

export const spanish: typeof english = {
  languageName: 'Español',
  layout: { pages: 'Páginas', language: 'Idioma', operator: 'Responsable del servicio' },
  mail: {
    signIn: {
      subject: 'Tu código para entrar a Sobra',
      instruction: 'Escribe este código en Sobra para iniciar sesión:',
    },
    deleteAccount: {
      subject: 'Tu código para eliminar la cuenta de Sobra',
      instruction:
        'Escribe este código para eliminar para siempre tu cuenta de Sobra y sus registros:',
    },
    describeExpiry: (minutes) =>
      `Sirve una vez, durante ${minutes} minutos. No lo compartas con nadie. Si no lo pediste, ignora este mensaje.`,
  },
  privacy: {
    title: 'Política de privacidad',
    summary:
      'Tus costos y precios se quedan en tu teléfono. Solo llegan a nuestro servidor si inicias sesión.',
    sections: [
      {
        heading: 'Sin cuenta',
        paragraphs: [
          'Tus plataformas, estructuras de costos y cálculos se guardan solo en tu dispositivo. Para obtener un tipo de cambio, la app nos envía las dos monedas y ningún monto.',
        ],
      },
      {
        heading: 'Con cuenta',
        paragraphs: [
          'Guardamos tu correo y una copia de tus plataformas, estructuras de costos y cálculos guardados. Los usamos solo para que inicies sesión y para sincronizar tus dispositivos. No los vendemos ni los usamos para publicidad.',
          'Nuestro proveedor de correo recibe tu dirección para entregar cada código. Para evitar abusos, guardamos cada solicitud de código cerca de un día, con el correo y una versión codificada de la dirección IP.',
        ],
      },
      {
        heading: 'Informes de fallas',
        paragraphs: [
          'Cuando la app falla, puede enviar un informe a Firebase Crashlytics, de Google. El informe indica en qué parte de la app ocurrió la falla, con el modelo del dispositivo, la versión del sistema y un identificador de la instalación. No incluye nombres de productos ni montos.',
        ],
      },
      {
        heading: 'Compras y anuncios',
        paragraphs: [
          'App Store o Google Play se encarga del pago de Premium, y nunca vemos tus datos de pago. La versión gratuita muestra solo el banner de Sobra, si lo permites, y nada te rastrea.',
        ],
      },
      {
        heading: 'Cuánto tiempo guardamos los datos',
        paragraphs: [
          'Los registros se conservan hasta que los eliminas. El contenido de un registro eliminado se borra a los 30 días, y solo queda una marca para que un dispositivo antiguo no lo recupere. La sesión termina tras 90 días sin uso.',
          'Al eliminar tu cuenta, tu correo y tus registros se borran de inmediato. Solo guardamos identificadores aleatorios que confirman la eliminación. Los respaldos antiguos pueden contener una copia hasta que se reemplacen, y la eliminación se repite si se restaura alguno.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'Puedes ver, corregir, exportar y eliminar tus registros en la app. Para eliminar tu cuenta, usa “Eliminar mis datos” en Ajustes o la página de eliminación, en el enlace de abajo. Para cualquier otra solicitud, escríbenos.',
        ],
      },
    ],
  },
  terms: {
    title: 'Términos de uso',
    summary: 'Sobra te ayuda a calcular cuánto cobrar. Al usar la app, aceptas estos términos.',
    sections: [
      {
        heading: 'Los precios son estimaciones',
        paragraphs: [
          'Cada resultado depende de los costos y cargos que hay en la app. Los marketplaces cambian sus cargos, que también varían por categoría y por vendedor, y tu banco puede usar otro tipo de cambio. Revísalos antes de publicar un producto.',
          'El precio que cobras es tu decisión. Sobra no da asesoría fiscal ni contable y no tiene relación con ningún marketplace que menciona.',
        ],
      },
      {
        heading: 'Tu cuenta y tus registros',
        paragraphs: [
          'La cuenta es opcional. Quien tenga acceso a tu correo puede entrar como tú, así que protégelo y nunca compartas un código.',
          'Tus registros son tuyos. Nos permites guardarlos solo para respaldarlos y sincronizarlos. Podemos cerrar una cuenta que se use para infringir la ley o afectar el servicio.',
        ],
      },
      {
        heading: 'Premium',
        paragraphs: [
          'App Store o Google Play cobra el precio que ves antes de comprar. Los planes mensual y anual se renuevan automáticamente, salvo que canceles en la tienda al menos 24 horas antes de que termine el período. El plan de por vida es un solo pago.',
          'Desinstalar la app o eliminar tu cuenta no cancela la suscripción. Los reembolsos siguen las reglas de la tienda y la ley del lugar donde vives.',
        ],
      },
      {
        heading: 'Disponibilidad y responsabilidad',
        paragraphs: [
          'La sincronización y los tipos de cambio pueden no estar disponibles a veces, y el resto de la app funciona sin ellos. Hasta donde la ley lo permite, Sobra se ofrece tal como está, y no respondemos por ganancias perdidas. Nada de esto limita tus derechos como consumidor.',
        ],
      },
      {
        heading: 'Cambios',
        paragraphs: [
          'Esta página siempre muestra los términos vigentes. Si no estás de acuerdo con un cambio, puedes exportar tus cálculos y eliminar tu cuenta cuando quieras.',
        ],
      },
    ],
  },
  deleteAccount: {
    title: 'Eliminar tu cuenta',
    summary: 'No necesitas la app. Enviamos un código a tu correo para confirmar que eres tú.',
    emailLabel: 'Correo de tu cuenta',
    sendCode: 'Enviar código',
    describeSentCode: (email, minutes) =>
      `Enviamos un código a ${email}. Sirve durante ${minutes} minutos.`,
    codeLabel: 'Código',
    warning: 'La eliminación no se puede deshacer.',
    confirm: 'Eliminar mi cuenta',
    startAgain: 'Pedir otro código',
    deleted: 'Tu cuenta y sus registros fueron eliminados.',
    noAccount: 'No existe una cuenta con este correo, así que no hay nada que eliminar.',
    describeRateLimit: (minutes) =>
      `Espera para pedir otro código. Intenta de nuevo en ${minutes} min.`,
    errors: {
      invalid_email: 'Escribe un correo como nombre@ejemplo.com.',
      mail_unavailable: 'No pudimos enviar el correo. Revisa la dirección e intenta de nuevo.',
      wrong_code: 'Ese código no es correcto. Revisa el correo e intenta de nuevo.',
      expired_code: 'Ese código venció o ya se usó. Pide uno nuevo.',
      too_many_attempts: 'Demasiados intentos fallidos. Pide un código nuevo o intenta mañana.',
    },
    sections: [
      {
        heading: 'Qué se elimina',
        paragraphs: [
          'Tu correo, tus sesiones y todas las plataformas, estructuras de costos y cálculos en nuestro servidor, de inmediato. Los respaldos antiguos pueden contener una copia hasta que se reemplacen.',
        ],
      },
      {
        heading: 'Qué se conserva',
        paragraphs: [
          'Los registros de tu teléfono siguen ahí hasta que uses “Eliminar mis datos” en los Ajustes de la app o la desinstales.',
          'La suscripción Premium continúa hasta que la canceles en App Store o Google Play.',
        ],
      },
    ],
  },
};
