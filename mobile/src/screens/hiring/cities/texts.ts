import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    placeholder: 'City or postcode',
    placeholderWithAreas: 'City, postcode or department',
    kinds: {
      workArea: 'Work area',
      department: 'The whole department',
      region: 'The whole region',
    },
    which: 'Which place do you mean?',
    choose: 'Choose a place from the suggestions.',
    near: 'Near {{city}}',
    clear: 'Clear the city',
    nearMe: 'Near me',
    locating: 'Finding where you are…',
    typeInstead: 'Your location is not available. Type a city instead.',
    unknown: 'No city has this name. Check the spelling, or try its postcode.',
  },
  fr: {
    placeholder: 'Ville, code postal',
    placeholderWithAreas: 'Ville, code postal, département',
    kinds: {
      workArea: 'Zone d’activité',
      department: 'Tout le département',
      region: 'Toute la région',
    },
    which: 'Quel lieu voulez-vous dire ?',
    choose: 'Choisissez un lieu parmi les suggestions.',
    near: 'Autour de {{city}}',
    clear: 'Effacer la ville',
    nearMe: 'Autour de moi',
    locating: 'Recherche de votre position…',
    typeInstead: 'Votre position n’est pas disponible. Saisissez plutôt une ville.',
    unknown: 'Aucune ville ne porte ce nom. Vérifiez l’orthographe ou essayez le code postal.',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    cities: typeof texts.en;
  }
}
