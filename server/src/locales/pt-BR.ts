import type { english } from './en';

export const portuguese: typeof english = {
  languageName: 'Português',
  layout: { pages: 'Páginas', language: 'Idioma', operator: 'Responsável pelo serviço' },
  mail: {
    signIn: {
      subject: 'Seu código para entrar no Sobra',
      instruction: 'Digite este código no Sobra para entrar:',
    },
    deleteAccount: {
      subject: 'Seu código para excluir a conta do Sobra',
      instruction: 'Digite este código para excluir de vez sua conta do Sobra e os registros dela:',
    },
    describeExpiry: (minutes) =>
      `Ele vale uma vez, por ${minutes} minutos. Não o passe para ninguém. Se você não pediu este código, ignore esta mensagem.`,
  },
  privacy: {
    title: 'Política de privacidade',
    summary:
      'Seus custos e preços ficam no seu celular. Eles só chegam ao nosso servidor se você entrar em uma conta.',
    sections: [
      {
        heading: 'Sem conta',
        paragraphs: [
          'Suas plataformas, estruturas de custo e cálculos ficam guardados só no seu aparelho. Para buscar uma cotação, o app nos envia as duas moedas e nenhum valor.',
        ],
      },
      {
        heading: 'Com conta',
        paragraphs: [
          'Guardamos seu e-mail e uma cópia das suas plataformas, estruturas de custo e cálculos salvos. Usamos esses dados só para você entrar e para manter seus aparelhos sincronizados. Não os vendemos nem os usamos para publicidade.',
          'Nosso provedor de e-mail recebe seu endereço para entregar cada código. Para evitar abusos, guardamos cada pedido de código por cerca de um dia, com o e-mail e uma versão embaralhada do endereço IP.',
        ],
      },
      {
        heading: 'Relatórios de falha',
        paragraphs: [
          'Quando o app falha, ele pode enviar um relatório ao Firebase Crashlytics, do Google. O relatório diz em que ponto do app houve a falha, com o modelo do aparelho, a versão do sistema e um identificador da instalação. Ele não traz nomes de produtos nem valores.',
        ],
      },
      {
        heading: 'Compras e anúncios',
        paragraphs: [
          'A App Store ou o Google Play cuida do pagamento do Premium, e nunca vemos seus dados de pagamento. A versão gratuita mostra só o banner do próprio Sobra, se você permitir, e nada rastreia você.',
        ],
      },
      {
        heading: 'Por quanto tempo guardamos',
        paragraphs: [
          'Os registros ficam até você excluí-los. O conteúdo de um registro excluído é apagado depois de 30 dias, e resta só um marcador para que um aparelho antigo não o traga de volta. A sessão termina depois de 90 dias sem uso.',
          'Excluir a conta apaga seu e-mail e seus registros na hora. Guardamos só identificadores aleatórios que confirmam a exclusão. Backups antigos podem conter uma cópia até serem substituídos, e a exclusão é refeita se algum for restaurado.',
        ],
      },
      {
        heading: 'Seus direitos',
        paragraphs: [
          'Você pode ver, corrigir, exportar e excluir seus registros no app. Para excluir a conta, use “Excluir meus dados” em Ajustes ou a página de exclusão, no link abaixo. Para qualquer outro pedido, escreva para nós.',
        ],
      },
    ],
  },
  terms: {
    title: 'Termos de uso',
    summary: 'O Sobra ajuda você a calcular quanto cobrar. Ao usá-lo, você aceita estes termos.',
    sections: [
      {
        heading: 'Os preços são estimativas',
        paragraphs: [
          'Cada resultado depende dos custos e das taxas que estão no app. Os marketplaces mudam suas taxas, que também variam por categoria e por vendedor, e seu banco pode usar outra cotação. Confira esses valores antes de anunciar.',
          'O preço que você cobra é decisão sua. O Sobra não dá orientação fiscal ou contábil e não tem vínculo com nenhum marketplace citado.',
        ],
      },
      {
        heading: 'Sua conta e seus registros',
        paragraphs: [
          'A conta é opcional. Quem tem acesso ao seu e-mail consegue entrar como você, então proteja-o e nunca passe um código adiante.',
          'Os registros são seus. Você nos autoriza a guardá-los só para backup e sincronização. Podemos encerrar uma conta usada para violar a lei ou prejudicar o serviço.',
        ],
      },
      {
        heading: 'Premium',
        paragraphs: [
          'A App Store ou o Google Play cobra o preço mostrado antes da compra. Os planos mensal e anual são renovados automaticamente, a menos que você cancele na loja pelo menos 24 horas antes do fim do período. O plano vitalício é um pagamento único.',
          'Desinstalar o app ou excluir a conta não cancela a assinatura. Os reembolsos seguem as regras da loja e a lei de onde você mora.',
        ],
      },
      {
        heading: 'Disponibilidade e responsabilidade',
        paragraphs: [
          'A sincronização e as cotações podem ficar fora do ar, e o resto do app funciona sem elas. Até onde a lei permite, o Sobra é oferecido como está, e não respondemos por lucros cessantes. Nada aqui limita seus direitos de consumidor.',
        ],
      },
      {
        heading: 'Mudanças',
        paragraphs: [
          'Esta página mostra sempre os termos em vigor. Se não concordar com uma mudança, você pode exportar seus cálculos e excluir a conta quando quiser.',
        ],
      },
    ],
  },
  deleteAccount: {
    title: 'Excluir sua conta',
    summary: 'Você não precisa do app. Enviamos um código ao seu e-mail para confirmar que é você.',
    emailLabel: 'E-mail da sua conta',
    sendCode: 'Enviar código',
    describeSentCode: (email, minutes) =>
      `Enviamos um código para ${email}. Ele vale por ${minutes} minutos.`,
    codeLabel: 'Código',
    warning: 'Não é possível desfazer a exclusão.',
    confirm: 'Excluir minha conta',
    startAgain: 'Pedir outro código',
    deleted: 'Sua conta e os registros dela foram excluídos.',
    noAccount: 'Não existe conta com este e-mail, então não há nada para excluir.',
    describeRateLimit: (minutes) =>
      `Aguarde para pedir outro código. Tente de novo em ${minutes} min.`,
    errors: {
      invalid_email: 'Digite um e-mail como nome@exemplo.com.',
      mail_unavailable: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
      wrong_code: 'Este código não está certo. Confira o e-mail e tente de novo.',
      expired_code: 'Este código expirou ou já foi usado. Peça um novo.',
      too_many_attempts: 'Muitas tentativas erradas. Peça um novo código ou tente amanhã.',
    },
    sections: [
      {
        heading: 'O que é excluído',
        paragraphs: [
          'Seu e-mail, suas sessões e todas as plataformas, estruturas de custo e cálculos no nosso servidor, na hora. Backups antigos podem conter uma cópia até serem substituídos.',
        ],
      },
      {
        heading: 'O que continua',
        paragraphs: [
          'Os registros do seu celular ficam nele até você usar “Excluir meus dados” nos Ajustes do app ou desinstalá-lo.',
          'A assinatura Premium continua até você cancelá-la na App Store ou no Google Play.',
        ],
      },
    ],
  },
};
