import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    problem: 'A problem?',
    title: 'My reports',
    menuHint: 'Lateness, absence, accident',
    told: 'The agency has been told.',
    late: {
      title: 'I am running late',
      hint: 'By how long? One tap tells the agency.',
      by: 'Late by {{delay}}',
    },
    absent: {
      title: 'I cannot come',
      hint: 'No note is needed yet.',
      today: 'Absent today',
      on: 'Absent on {{day}}',
      ifSick: 'If a doctor signs you off, send the note within 48 hours.',
      sendNote: 'Send a sick note',
    },
    accident: {
      title: 'Accident',
      row: 'I had an accident',
      rowHint: 'At work, or on the way',
      emergency: 'Is someone hurt? Call first.',
      emergencyBody: '15 is the ambulance. 112 works on any network. Both are free.',
      call: 'Call {{number}}',
      then: 'Then tell the agency, within 24 hours',
      day: 'Day',
      time: 'Time',
      badTime: 'Enter a time such as 14:30.',
      text: 'What happened',
      textHint: 'Where you were, what you were doing, where it hurts.',
      witness: 'Witness (optional)',
      witnessHint: 'Their name, and their phone if you have it.',
      witnessIs: 'Witness: {{witness}}',
      photo: 'Photo (optional)',
      photoName: 'Photo',
      seePhoto: 'See the photo',
      send: 'Tell the agency',
    },
    unsent: {
      noSignal: 'No connection: nothing can be sent',
      failed: 'Nothing was sent',
      body: 'The agency has not been told. Call it.',
    },
    statuses: { sent: 'Sent', seen: 'Seen by the agency' },
    answer: 'The agency’s answer',
    empty: {
      title: 'Nothing reported',
      body: 'Late, absent or hurt? Tap “A problem?” on your assignment.',
      action: 'See my assignments',
    },
  },
  fr: {
    problem: 'Un problème ?',
    title: 'Mes signalements',
    menuHint: 'Retard, absence, accident',
    told: 'L’agence est prévenue.',
    late: {
      title: 'Je suis en retard',
      hint: 'De combien ? Un appui prévient l’agence.',
      by: 'En retard de {{delay}}',
    },
    absent: {
      title: 'Je ne peux pas venir',
      hint: 'Pas besoin de justificatif pour l’instant.',
      today: 'Absent aujourd’hui',
      on: 'Absent {{day}}',
      ifSick: 'Si un médecin vous arrête, envoyez l’arrêt sous 48 heures.',
      sendNote: 'Envoyer un arrêt maladie',
    },
    accident: {
      title: 'Accident',
      row: 'J’ai eu un accident',
      rowHint: 'Au travail ou sur le trajet',
      emergency: 'Un blessé ? Appelez d’abord.',
      emergencyBody: 'Le 15, c’est le SAMU. Le 112 marche sur tous les réseaux. C’est gratuit.',
      call: 'Appeler le {{number}}',
      then: 'Puis prévenez l’agence, sous 24 heures',
      day: 'Jour',
      time: 'Heure',
      badTime: 'Saisissez une heure comme 14:30.',
      text: 'Ce qui s’est passé',
      textHint: 'Où vous étiez, ce que vous faisiez, où vous avez mal.',
      witness: 'Témoin (facultatif)',
      witnessHint: 'Son nom, et son téléphone si vous l’avez.',
      witnessIs: 'Témoin : {{witness}}',
      photo: 'Photo (facultatif)',
      photoName: 'Photo',
      seePhoto: 'Voir la photo',
      send: 'Prévenir l’agence',
    },
    unsent: {
      noSignal: 'Pas de connexion : rien ne peut partir',
      failed: 'Rien n’a été envoyé',
      body: 'L’agence n’est pas prévenue. Appelez-la.',
    },
    statuses: { sent: 'Envoyé', seen: 'Vu par l’agence' },
    answer: 'Réponse de l’agence',
    empty: {
      title: 'Aucun signalement',
      body: 'Retard, absence ou accident ? Touchez « Un problème ? » sur votre mission.',
      action: 'Voir mes missions',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    incidents: typeof texts.en;
  }
}
