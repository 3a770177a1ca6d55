import { defineTexts } from './texts';

export const search = defineTexts({ en: {}, fr: {} });
