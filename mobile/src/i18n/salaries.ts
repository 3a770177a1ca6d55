import { defineTexts } from './texts';

export const salaries = defineTexts({ en: {}, fr: {} });
