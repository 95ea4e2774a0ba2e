import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Sobra Premium',
  title: 'Premium',
  upgrade: 'Seja Premium',
  upgradeDetail: 'Suas próprias estruturas de custo, sem anúncios.',
  headline: 'Saiba quanto sobra em qualquer canal',
  benefits: {
    structures: 'Seus custos no WhatsApp, na loja e no site',
    compare: 'Venda direta ao lado dos marketplaces',
    noAds: 'Sem anúncios',
  },
  yourPlan: 'Seu plano',
  plans: {
    yearly: {
      name: 'Anual',
      billing: 'Por ano',
      terms: '{{price}} por ano. Renova até você cancelar.',
    },
    monthly: {
      name: 'Mensal',
      billing: 'Por mês',
      terms: '{{price}} por mês. Renova até você cancelar.',
    },
    lifetime: {
      name: 'Vitalício',
      billing: 'Pagamento único',
      terms: 'Um pagamento de {{price}}. Sem assinatura.',
    },
  },
  saving: 'Economize {{pct}}',
  subscribe: 'Assinar',
  buyLifetime: 'Comprar vitalício',
  restore: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  renewalTerms:
    'O pagamento é cobrado na sua conta {{storeName}} quando você confirma. A assinatura renova automaticamente pelo mesmo período e preço, a menos que você cancele nessa conta até 24 horas antes do fim do período. Não é preciso ter conta no Sobra.',
  loadingPrices: 'Buscando os preços na loja…',
  unavailable: {
    title: 'Loja indisponível',
    message: 'Confira sua conexão e se você entrou na sua conta {{storeName}}.',
  },
  checkout: {
    pending: 'Aguardando o pagamento. O Premium é ativado assim que a loja confirmar.',
    purchaseCancelled: 'Compra cancelada. Nada foi cobrado.',
    purchaseFailed:
      'A compra não foi concluída. Tente de novo ou, se houve cobrança, toque em Restaurar compras.',
    restoring: 'Procurando suas compras…',
    nothingToRestore: 'Esta conta {{storeName}} não tem uma compra ativa do Premium.',
    restoreFailed: 'Não foi possível restaurar suas compras. Confira a conexão e tente de novo.',
    unsaved:
      'Sua compra está garantida, mas não foi salva neste aparelho. Libere espaço e toque em Restaurar compras.',
  },
  welcome: 'Boas-vindas ao Premium.',
  activeHeadline: 'Premium ativo. Boas vendas!',
  activeDetail: 'Vale em todo aparelho com a sua conta {{storeName}}.',
  ads: {
    tag: 'Anúncio',
    result: 'Veja quanto sobra deste produto na venda direta.',
    history: 'Precifique também no WhatsApp, na loja e no site.',
  },
  consent: {
    question: 'Podemos mostrar um anúncio aqui?',
    detail: 'Você decide, e pode mudar em Ajustes.',
    placements: 'Só no Resultado e no Histórico',
    granted: 'Permitir anúncios',
    denied: 'Não',
  },
  about: {
    title: 'Sobre',
    privacy: 'Política de privacidade',
    terms: 'Termos de uso',
    version: 'Sobra, versão {{version}}',
  },
};
