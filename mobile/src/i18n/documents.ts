import { defineTexts } from './texts';

export const documents = defineTexts({ en: {}, fr: {} });
