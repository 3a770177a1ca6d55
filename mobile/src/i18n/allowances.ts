import { defineTexts } from './texts';

export const allowances = defineTexts({ en: {}, fr: {} });
