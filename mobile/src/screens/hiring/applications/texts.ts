import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    tab: 'Applications',
    mine: 'My applications',
    title: 'My application',
    applied: 'Applied',
    lists: { open: 'In progress', closed: 'Finished', saved: 'Saved' },
    empty: {
      open: {
        title: 'No application in progress',
        body: 'Apply to an offer, and follow each step here.',
      },
      closed: {
        title: 'No finished application',
        body: 'Once it is decided or withdrawn, an application is kept here.',
      },
      saved: {
        title: 'No saved offer',
        body: 'Tap the bookmark on an offer to find it here later.',
      },
    },
    statuses: {
      sent: 'Sent',
      viewed: 'Viewed',
      interview: 'Interview',
      toArrange: 'Interview',
      rejected: 'Not selected',
      hired: 'Hired',
      withdrawn: 'Withdrawn',
    },
    decisionToCome: 'Decision to come',
    next: {
      sent: 'The agency has your application. Each step will show here.',
      viewed: 'A recruiter has read your application.',
      interview: 'The agency would like to meet you. No time is set yet: call it, or write to it.',
      rejected: 'The agency is not going further for this job. You can still apply to others.',
      hired: 'Congratulations! The agency will contact you about your contract.',
      withdrawn: 'You withdrew this application. It cannot be sent again.',
    },
    interview: {
      title: 'Your interview',
      answers: {
        pending: 'To confirm',
        confirmed: 'Confirmed',
        changeRequested: 'Change requested',
      },
      past: 'Past',
      askFor: 'Ask for {{contact}}',
      bring: 'Bring: {{bring}}',
      confirm: 'Confirm that I will come',
      change: 'Ask for another time',
      note: 'When can you come?',
      noteExample: 'Thursday afternoon, or Friday',
      asked: 'You asked for another time. The agency will answer here.',
      sent: 'The agency has your answer.',
      directions: 'Directions to the interview',
    },
    fromAgency: 'Message from the agency',
    sent: 'What you sent',
    sentCv: 'CV sent',
    snapshot: 'The offer as it was when you applied',
    apply: {
      title: 'Apply',
      cv: 'Your CV',
      manageCvs: 'Manage my CVs',
      noCv: {
        title: 'Import a CV to apply',
        body: 'Only on paper? Take a photo of it. It is kept for your next applications.',
      },
      message: 'Message (optional)',
      messageExample: 'When you can start, your licences, how you get around…',
      consent: 'I agree to share my CV and contact details with the agency for this offer.',
      send: 'Send my application',
      done: 'Application sent',
    },
    withdraw: {
      action: 'Withdraw my application',
      title: 'Withdraw this application?',
      body: 'The agency will be told. You will not be able to apply to this offer again.',
      confirm: 'Withdraw',
      keep: 'Keep it',
      done: 'Application withdrawn',
    },
  },
  fr: {
    tab: 'Candidatures',
    mine: 'Mes candidatures',
    title: 'Ma candidature',
    applied: 'Déjà postulé',
    lists: { open: 'En cours', closed: 'Terminées', saved: 'Enregistrées' },
    empty: {
      open: {
        title: 'Aucune candidature en cours',
        body: 'Postulez à une offre et suivez ici chaque étape.',
      },
      closed: {
        title: 'Aucune candidature terminée',
        body: 'Après une décision ou un retrait, la candidature est conservée ici.',
      },
      saved: {
        title: 'Aucune offre enregistrée',
        body: 'Touchez le marque-page d’une offre pour la retrouver ici.',
      },
    },
    statuses: {
      sent: 'Envoyée',
      viewed: 'Consultée',
      interview: 'Entretien',
      toArrange: 'Entretien à fixer',
      rejected: 'Non retenue',
      hired: 'Retenue',
      withdrawn: 'Retirée',
    },
    decisionToCome: 'Décision à venir',
    next: {
      sent: 'L’agence a reçu votre candidature. Chaque étape s’affichera ici.',
      viewed: 'L’agence a lu votre candidature.',
      interview:
        'L’agence souhaite vous rencontrer. La date reste à fixer : appelez-la ou écrivez-lui.',
      rejected: 'L’agence ne donne pas suite pour ce poste. Vous pouvez postuler aux autres.',
      hired: 'Félicitations ! L’agence va vous contacter pour votre contrat.',
      withdrawn: 'Vous avez retiré cette candidature. Elle ne peut pas être renvoyée.',
    },
    interview: {
      title: 'Votre entretien',
      answers: {
        pending: 'À confirmer',
        confirmed: 'Confirmé',
        changeRequested: 'Autre horaire demandé',
      },
      past: 'Passé',
      askFor: 'Demandez {{contact}}',
      bring: 'À apporter : {{bring}}',
      confirm: 'Confirmer ma venue',
      change: 'Demander un autre horaire',
      note: 'Quand pouvez-vous venir ?',
      noteExample: 'Jeudi après-midi, ou vendredi',
      asked: 'Vous avez demandé un autre horaire. L’agence répondra ici.',
      sent: 'L’agence a votre réponse.',
      directions: 'Itinéraire vers l’entretien',
    },
    fromAgency: 'Message de l’agence',
    sent: 'Votre envoi',
    sentCv: 'CV envoyé',
    snapshot: 'L’offre au moment de votre candidature',
    apply: {
      title: 'Postuler',
      cv: 'Votre CV',
      manageCvs: 'Gérer mes CV',
      noCv: {
        title: 'Importez un CV pour postuler',
        body: 'Il est sur papier ? Photographiez-le. Il servira aussi à vos prochaines candidatures.',
      },
      message: 'Message (facultatif)',
      messageExample: 'Disponibilité, permis, moyen de transport…',
      consent: 'J’accepte de transmettre mon CV et mes coordonnées à l’agence pour cette offre.',
      send: 'Envoyer ma candidature',
      done: 'Candidature envoyée',
    },
    withdraw: {
      action: 'Retirer ma candidature',
      title: 'Retirer cette candidature ?',
      body: 'L’agence sera prévenue. Vous ne pourrez plus postuler à cette offre.',
      confirm: 'Retirer',
      keep: 'La garder',
      done: 'Candidature retirée',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    applications: typeof texts.en;
  }
}
