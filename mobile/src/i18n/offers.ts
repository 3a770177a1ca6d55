import { defineTexts } from './texts';

export const offers = defineTexts({ en: {}, fr: {} });
