import { defineTexts } from './texts';

export const statements = defineTexts({ en: {}, fr: {} });
