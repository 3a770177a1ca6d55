import { defineTexts } from './texts';

export const workers = defineTexts({ en: {}, fr: {} });
