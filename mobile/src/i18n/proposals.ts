import { defineTexts } from './texts';

export const proposals = defineTexts({ en: {}, fr: {} });
