import type { account as english } from '../en/account';

export const account: typeof english = {
  section: 'Respaldo y sincronización',
  signIn: 'Iniciar sesión',
  signInAgain: 'Volver a iniciar sesión',
  signInBenefit: 'Respalda tus datos y úsalos en otros dispositivos',
  signedInAs: 'Sesión iniciada como {{email}}',
  signedOutNote: 'Los datos de este dispositivo pertenecen a {{email}}.',
  sessionExpired: 'Tu sesión terminó. Tus datos siguen en este dispositivo.',
  unavailable: {
    title: 'El inicio de sesión no está disponible',
    message: 'Esta versión de Sobra guarda tus datos solo en este dispositivo.',
  },
  sync: {
    syncing: 'Sincronizando…',
    synced: 'Sincronizado',
    offline: 'Sin conexión',
    updateRequired: 'Actualiza Sobra para sincronizar',
    lastSync: 'Última vez: {{time}}',
    never: 'Aún no se sincronizó',
    waiting_one: '{{count, integer}} cambio en espera',
    waiting_other: '{{count, integer}} cambios en espera',
    rejected_one:
      'El servidor no aceptó {{count, integer}} elemento. Sigue en este dispositivo, sin respaldo.',
    rejected_other:
      'El servidor no aceptó {{count, integer}} elementos. Siguen en este dispositivo, sin respaldo.',
    now: 'Sincronizar ahora',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus datos siguen en este dispositivo y dejan de sincronizarse hasta que vuelvas a iniciar sesión.',
    unsent_one:
      '{{count, integer}} cambio aún no tiene respaldo. Sigue en este dispositivo y se enviará cuando vuelvas a iniciar sesión.',
    unsent_other:
      '{{count, integer}} cambios aún no tienen respaldo. Siguen en este dispositivo y se enviarán cuando vuelvas a iniciar sesión.',
  },
  email: {
    title: 'Tus precios siempre a salvo',
    message: 'Inicia sesión con un código que enviamos a tu correo.',
    deletionTitle: 'Confirma que eres tú',
    deletionMessage: 'Inicia sesión para terminar de eliminar tu cuenta y tus datos.',
    label: 'Correo electrónico',
    hint: 'No necesitas contraseña. El primer código crea la cuenta.',
    invalid: 'Escribe un correo como nombre@ejemplo.com.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código a {{email}}',
    label: 'Código de {{length}} dígitos',
    hint: 'Sirve por {{minutes}} minutos. Si no llega, revisa el spam.',
    incomplete: 'Escribe los {{length}} dígitos.',
    paste: 'Pegar código',
    nothingToPaste: 'Primero copia el código del correo, o escríbelo.',
    resend: 'Enviar otro código',
    resendIn: 'Otro código en {{time}}',
    resent: 'Se envió otro código.',
    changeEmail: 'Usar otro correo',
  },
  errors: {
    wrongCode: 'Ese código no es correcto. Revisa el último correo e inténtalo de nuevo.',
    expiredCode: 'Ese código venció o ya se usó. Pide otro.',
    tooManyAttempts:
      'Demasiados intentos fallidos. Pide otro código. Si también se rechaza, inténtalo mañana.',
    rateLimited: 'Se envió un código hace poco. Puedes pedir otro en {{wait}}.',
    mailUnavailable: 'No pudimos enviar el correo. Revisa la dirección e inténtalo de nuevo.',
    unreachable: 'Sin conexión. Revisa tu internet e inténtalo de nuevo.',
    server: 'Algo falló de nuestro lado. Inténtalo de nuevo en un momento.',
  },
  conflict: {
    title: 'Datos de otra cuenta',
    message: 'Los datos de este dispositivo pertenecen a {{owner}}. No se envió nada a {{email}}.',
    sameEmailMessage:
      'Los datos de este dispositivo son de una cuenta anterior de {{email}}, que ya no existe. No tienen respaldo.',
    copy: 'Copiar a esta cuenta',
    copyDetail: 'Conserva todo y lo suma a la cuenta con la que estás entrando.',
    erase: 'Borrar de este dispositivo',
    eraseDetail: 'Todos los cambios ya se enviaron a la otra cuenta.',
    eraseAllDetail: 'Todo se perderá para siempre.',
    eraseUnsent_one: '{{count, integer}} cambio nunca se envió y se perderá para siempre.',
    eraseUnsent_other: '{{count, integer}} cambios nunca se enviaron y se perderán para siempre.',
  },
  deletion: {
    title: 'Eliminar mis datos',
    warning: 'No se puede deshacer.',
    exportFirst: 'Exportar el historial antes',
    listTitle: 'Qué se elimina',
    accountItem: 'Tu cuenta y su respaldo',
    deviceItem: 'Tus datos en este dispositivo',
    deviceItemDetail:
      'Plataformas, estructuras, historial, borradores y las copias que Sobra guarda de los archivos exportados',
    otherDevicesNote: 'Se cierra su sesión y conservan su copia hasta que la elimines en cada uno.',
    signedOutNote:
      'Su copia permanece en el servidor. Inicia sesión antes para eliminarla también.',
    subscriptionNote:
      'Si tienes una, se sigue cobrando hasta que la canceles en tu tienda de aplicaciones.',
    word: 'ELIMINAR',
    confirmLabel: 'Escribe {{word}} para confirmar',
    submitAccount: 'Eliminar cuenta y datos',
    submitDevice: 'Eliminar de este dispositivo',
    pending: {
      title: 'Eliminación pendiente',
      running: 'Eliminando…',
      summary: 'La sincronización se detiene hasta que el servidor confirme.',
      message:
        'Sobra sigue intentando hasta que el servidor confirme. Después borra este dispositivo, incluido lo que guardes mientras tanto.',
      signInMessage:
        'Tu sesión terminó antes de que el servidor confirmara. Inicia sesión como {{email}} para terminar.',
    },
    deviceOnly: {
      action: 'Borrar solo este dispositivo',
      message:
        'Se descarta la solicitud de eliminar {{email}}, y la copia de la cuenta permanece en el servidor.',
    },
    done: {
      title: 'Tus datos se eliminaron',
      accountDeleted: 'Tu cuenta se eliminó del servidor y este dispositivo se borró.',
      newerAccountKept:
        'La cuenta ya se había eliminado y este dispositivo se borró. Se conservó una cuenta más nueva con el mismo correo.',
      deviceErased: 'Este dispositivo se borró. Si tienes cuenta, su copia permanece.',
    },
    keptTitle: 'Qué permanece',
    otherDevices: 'Datos en otros dispositivos',
    accountCopy: 'Tu cuenta, si tienes una',
    subscription: 'Suscripción Premium',
  },
  benefits: {
    backup: {
      title: 'Respaldo automático',
      detail: 'Plataformas, estructuras e historial',
    },
    devices: {
      title: 'Igual en todos tus dispositivos',
      detail: 'Lo que guardas sin conexión se envía después',
    },
  },
};
