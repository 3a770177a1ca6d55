/** What the agency answers in the demo's history. */
export const DECISIONS = {
  application: {
    View: { status: 'viewed' },
    Invite: {
      status: 'interview',
      reason: 'Votre profil nous intéresse. Appelez l’agence pour convenir d’un rendez-vous.',
    },
    Reject: {
      status: 'rejected',
      reason: 'Le poste a été pourvu. Nous gardons votre CV pour les prochaines missions.',
    },
  },
  document: {
    Validate: { status: 'validated' },
    Reject: { status: 'rejected', reason: 'La date n’est pas lisible. Reprenez la photo à plat.' },
  },
  advance: {
    Approve: { status: 'approved' },
    Pay: { status: 'paid' },
    Refuse: { status: 'refused', reason: 'Vos relevés signés ne couvrent pas encore ce montant.' },
  },
  leave: {
    Approve: { status: 'approved' },
  },
} as const;

export type DecisionOn<Kind extends keyof typeof DECISIONS> = keyof (typeof DECISIONS)[Kind];
