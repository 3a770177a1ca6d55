import { defineTexts } from './texts';

export const availability = defineTexts({ en: {}, fr: {} });
