import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    legal: { privacy: 'Privacy policy', notice: 'Legal notice', deletion: 'Deleting an account' },
    welcome: {
      title: 'Welcome',
      tagline: 'From the job ad to the payslip.',
      find: { title: 'Find work near you', body: 'And apply in two taps with your CV.' },
      sign: { title: 'Sign your contracts', body: 'With no trip to the branch.' },
      pay: { title: 'Check your hours and pay', body: 'Your payslips stay within reach.' },
      browse: 'Browse jobs',
    },
    signIn: {
      title: 'Sign in',
      needed: 'Sign in to see this',
      why: 'All it takes is your e-mail address. There is no password.',
      emailTitle: 'Your e-mail address',
      emailBody: 'We will send you a 6-digit code. If you are new, this creates your account.',
      email: 'E-mail',
      sendCode: 'Send me a code',
      haveCode: 'I already have a code',
      codeTitle: 'Check your mail',
      codeBody: 'Enter the code sent to {{email}}. It is valid for {{minutes}} minutes.',
      confirm: 'Continue',
      otherEmail: 'Use another address',
      nameTitle: 'What is your name?',
      nameBody: 'Recruiters will see it on your applications.',
      nameNeeded: 'Give your name to finish creating your account.',
      done: 'You are signed in.',
    },
    firstName: 'First name',
    lastName: 'Last name',
    phone: 'Phone (optional)',
    phoneHint: 'So that a recruiter can call you back.',
    email: {
      title: 'Change my e-mail',
      newTitle: 'Your new address',
      newBody:
        'We will send one code there, and another to your current address. You will then sign in with the new one.',
      codesBody: 'We sent a code to each address. They are valid for {{minutes}} minutes.',
      newCode: 'Code sent to the new address',
      currentCode: 'Code sent to the current address',
      resend: 'Resend the codes',
      lost: 'I can no longer read my current address',
      lostBody:
        'To protect your account, the change will wait {{hours}} hours. We will warn {{current}}, which can cancel it.',
      waiting: {
        row: 'About to change to {{email}}',
        title: 'Your address is about to change',
        body: 'From {{date}} at {{time}}, you will sign in with {{email}}. We will write to you there.',
        meanwhile:
          'Until then, stay signed in on this phone. Signing in with the new address too early would create another account.',
        cancel: 'Cancel the change',
        cancelTitle: 'Keep your current address?',
        cancelBody: 'If you ask again later, the wait starts over.',
        keepAddress: 'Keep my address',
        keepWaiting: 'Keep waiting',
        cancelled: 'You keep your current address.',
      },
      done: 'Your address has been changed.',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      body: 'What Jalon keeps on this phone will be erased. Your account stays as it is.',
      everywhere: 'On all my devices',
      everywhereHint: 'If you have lost or lent a phone',
      doneEverywhere: 'You are signed out on all your devices.',
      unconfirmed: 'You were signed out before this could be confirmed. Sign in again to check.',
    },
    update: {
      title: 'Update Jalon to continue',
      body: 'This version is too old to work with your agency. You will find everything as you left it.',
      action: 'Update',
    },
  },
  fr: {
    legal: {
      privacy: 'Confidentialité',
      notice: 'Mentions légales',
      deletion: 'Suppression d’un compte',
    },
    welcome: {
      title: 'Bienvenue',
      tagline: 'De l’offre d’emploi au bulletin de paie.',
      find: {
        title: 'Trouvez un emploi près de chez vous',
        body: 'Et postulez en deux gestes avec votre CV.',
      },
      sign: { title: 'Signez vos contrats', body: 'Sans passer à l’agence.' },
      pay: {
        title: 'Vérifiez vos heures et votre paie',
        body: 'Vos bulletins restent à portée de main.',
      },
      browse: 'Voir les offres',
    },
    signIn: {
      title: 'Se connecter',
      needed: 'Connectez-vous pour continuer',
      why: 'Votre adresse e-mail suffit. Il n’y a pas de mot de passe.',
      emailTitle: 'Votre adresse e-mail',
      emailBody:
        'Nous vous envoyons un code à 6 chiffres. Si vous n’avez pas de compte, il sera créé.',
      email: 'E-mail',
      sendCode: 'Recevoir un code',
      haveCode: 'J’ai déjà un code',
      codeTitle: 'Consultez vos e-mails',
      codeBody: 'Saisissez le code envoyé à {{email}}. Il est valable {{minutes}} minutes.',
      confirm: 'Continuer',
      otherEmail: 'Changer d’adresse',
      nameTitle: 'Comment vous appelez-vous ?',
      nameBody: 'Les recruteurs verront ce nom sur vos candidatures.',
      nameNeeded: 'Indiquez votre nom pour finir de créer votre compte.',
      done: 'Connexion réussie.',
    },
    firstName: 'Prénom',
    lastName: 'Nom',
    phone: 'Téléphone (facultatif)',
    phoneHint: 'Pour qu’un recruteur puisse vous rappeler.',
    email: {
      title: 'Changer d’e-mail',
      newTitle: 'Votre nouvelle adresse',
      newBody:
        'Nous y envoyons un code, et un autre à votre adresse actuelle. Ensuite, vous vous connecterez avec la nouvelle.',
      codesBody:
        'Nous avons envoyé un code à chaque adresse. Ils sont valables {{minutes}} minutes.',
      newCode: 'Code reçu à la nouvelle adresse',
      currentCode: 'Code reçu à l’adresse actuelle',
      resend: 'Renvoyer les codes',
      lost: 'Je n’ai plus accès à mon adresse actuelle',
      lostBody:
        'Pour protéger votre compte, le changement attendra {{hours}} heures. Nous prévenons {{current}}, qui peut l’annuler.',
      waiting: {
        row: 'Va devenir {{email}}',
        title: 'Votre adresse va changer',
        body: 'À partir du {{date}} à {{time}}, vous vous connecterez avec {{email}}. Nous vous y écrirons.',
        meanwhile:
          'D’ici là, ne vous déconnectez pas de ce téléphone. Utiliser la nouvelle adresse trop tôt créerait un autre compte.',
        cancel: 'Annuler le changement',
        cancelTitle: 'Garder votre adresse actuelle ?',
        cancelBody: 'Si vous refaites la demande plus tard, l’attente recommencera.',
        keepAddress: 'Garder mon adresse',
        keepWaiting: 'Attendre',
        cancelled: 'Vous gardez votre adresse actuelle.',
      },
      done: 'Votre adresse a été changée.',
    },
    signOut: {
      action: 'Se déconnecter',
      title: 'Se déconnecter ?',
      body: 'Ce que Jalon garde sur ce téléphone sera effacé. Votre compte reste intact.',
      everywhere: 'Sur tous mes appareils',
      everywhereHint: 'Si vous avez perdu ou prêté un téléphone',
      doneEverywhere: 'Tous vos appareils sont déconnectés.',
      unconfirmed:
        'Votre connexion a pris fin avant la confirmation. Reconnectez-vous pour vérifier.',
    },
    update: {
      title: 'Mettez Jalon à jour pour continuer',
      body: 'Cette version est trop ancienne pour fonctionner avec votre agence. Vous retrouverez tout après la mise à jour.',
      action: 'Mettre à jour',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    accounts: typeof texts.en;
  }
}
