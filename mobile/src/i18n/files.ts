import { defineTexts } from './texts';

export const files = defineTexts({ en: {}, fr: {} });
