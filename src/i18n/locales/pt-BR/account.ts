import type { account as english } from '../en/account';

export const account: typeof english = {
  section: 'Backup e sincronização',
  signIn: 'Entrar',
  signInAgain: 'Entrar de novo',
  signInBenefit: 'Guarde seus dados e use em outros aparelhos',
  signedInAs: 'Você entrou como {{email}}',
  signedOutNote: 'Os dados deste aparelho pertencem a {{email}}.',
  sessionExpired: 'Seu acesso expirou. Seus dados continuam neste aparelho.',
  unavailable: {
    title: 'Não é possível entrar em uma conta',
    message: 'Esta versão do Sobra guarda seus dados só neste aparelho.',
  },
  sync: {
    syncing: 'Sincronizando…',
    synced: 'Sincronizado',
    offline: 'Sem conexão',
    updateRequired: 'Atualize o Sobra para sincronizar',
    lastSync: 'Última vez: {{time}}',
    never: 'Ainda não sincronizou',
    waiting_one: '{{count, integer}} alteração aguardando',
    waiting_other: '{{count, integer}} alterações aguardando',
    rejected_one:
      '{{count, integer}} item não foi aceito pelo servidor. Ele continua neste aparelho, sem backup.',
    rejected_other:
      '{{count, integer}} itens não foram aceitos pelo servidor. Eles continuam neste aparelho, sem backup.',
    now: 'Sincronizar agora',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message:
      'Seus dados continuam neste aparelho e só voltam a sincronizar quando você entrar de novo.',
    unsent_one:
      '{{count, integer}} alteração ainda está sem backup. Ela continua neste aparelho e será enviada quando você entrar de novo.',
    unsent_other:
      '{{count, integer}} alterações ainda estão sem backup. Elas continuam neste aparelho e serão enviadas quando você entrar de novo.',
  },
  email: {
    title: 'Seus preços sempre guardados',
    message: 'Entre com um código que enviamos para o seu e-mail.',
    deletionTitle: 'Confirme que é você',
    deletionMessage: 'Entre para concluir a exclusão da sua conta e dos seus dados.',
    label: 'E-mail',
    hint: 'Não precisa de senha. O primeiro código já cria a conta.',
    invalid: 'Digite um e-mail como nome@exemplo.com.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    message: 'Enviamos um código para {{email}}',
    label: 'Código de {{length}} dígitos',
    hint: 'Ele vale por {{minutes}} minutos. Se não chegar, veja o spam.',
    incomplete: 'Digite os {{length}} dígitos.',
    paste: 'Colar código',
    nothingToPaste: 'Copie o código do e-mail primeiro, ou digite.',
    resend: 'Enviar novo código',
    resendIn: 'Novo código em {{time}}',
    resent: 'Novo código enviado.',
    changeEmail: 'Usar outro e-mail',
  },
  errors: {
    wrongCode: 'Esse código não confere. Veja o e-mail mais recente e tente de novo.',
    expiredCode: 'Esse código expirou ou já foi usado. Peça um novo.',
    tooManyAttempts:
      'Muitas tentativas erradas. Peça um novo código. Se ele também for recusado, tente amanhã.',
    rateLimited: 'Um código foi enviado há pouco. Você pode pedir outro em {{wait}}.',
    mailUnavailable: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
    unreachable: 'Sem conexão. Confira sua internet e tente de novo.',
    server: 'Algo deu errado do nosso lado. Tente de novo em instantes.',
  },
  conflict: {
    title: 'Dados de outra conta',
    message: 'Os dados deste aparelho pertencem a {{owner}}. Nada foi enviado para {{email}}.',
    sameEmailMessage:
      'Os dados deste aparelho são de uma conta anterior de {{email}}, que não existe mais. Eles estão sem backup.',
    copy: 'Copiar para esta conta',
    copyDetail: 'Mantém tudo e junta à conta em que você está entrando.',
    erase: 'Apagar deste aparelho',
    eraseDetail: 'Todas as alterações já foram enviadas para a outra conta.',
    eraseAllDetail: 'Tudo será perdido para sempre.',
    eraseUnsent_one: '{{count, integer}} alteração nunca foi enviada e será perdida para sempre.',
    eraseUnsent_other:
      '{{count, integer}} alterações nunca foram enviadas e serão perdidas para sempre.',
  },
  deletion: {
    title: 'Excluir meus dados',
    warning: 'Não é possível desfazer.',
    exportFirst: 'Exportar o histórico antes',
    listTitle: 'O que será excluído',
    accountItem: 'Sua conta e o backup dela',
    deviceItem: 'Seus dados neste aparelho',
    deviceItemDetail:
      'Plataformas, estruturas, histórico, rascunhos e as cópias que o Sobra guarda dos arquivos exportados',
    otherDevicesNote: 'Eles saem da conta e ficam com a própria cópia até você excluir em cada um.',
    signedOutNote: 'A cópia dela continua no servidor. Entre na conta antes para excluí-la também.',
    subscriptionNote:
      'Se você assina, a cobrança continua até você cancelar na loja de aplicativos.',
    word: 'EXCLUIR',
    confirmLabel: 'Digite {{word}} para confirmar',
    submitAccount: 'Excluir conta e dados',
    submitDevice: 'Excluir deste aparelho',
    pending: {
      title: 'Exclusão pendente',
      running: 'Excluindo…',
      summary: 'A sincronização fica parada até o servidor confirmar.',
      message:
        'O Sobra continua tentando até o servidor confirmar. Depois limpa este aparelho, inclusive o que você salvar nesse meio-tempo.',
      signInMessage:
        'Seu acesso expirou antes de o servidor confirmar. Entre como {{email}} para concluir.',
    },
    deviceOnly: {
      action: 'Limpar só este aparelho',
      message:
        'O pedido para excluir {{email}} será descartado, e a cópia da conta continua no servidor.',
    },
    done: {
      title: 'Seus dados foram excluídos',
      accountDeleted: 'Sua conta foi removida do servidor e este aparelho foi limpo.',
      newerAccountKept:
        'A conta já tinha sido excluída e este aparelho foi limpo. Uma conta mais nova com o mesmo e-mail foi mantida.',
      deviceErased: 'Este aparelho foi limpo. Se você tem conta, a cópia dela continua existindo.',
    },
    keptTitle: 'O que continua',
    otherDevices: 'Dados em outros aparelhos',
    accountCopy: 'Sua conta, se você tiver uma',
    subscription: 'Assinatura Premium',
  },
  benefits: {
    backup: {
      title: 'Backup automático',
      detail: 'Plataformas, estruturas e histórico',
    },
    devices: {
      title: 'Igual em todos os aparelhos',
      detail: 'O que você salva sem internet é enviado depois',
    },
  },
};
