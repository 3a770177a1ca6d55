import { defineTexts } from './texts';

export const assignments = defineTexts({ en: {}, fr: {} });
