import { defineTexts } from './texts';

export const savings = defineTexts({ en: {}, fr: {} });
