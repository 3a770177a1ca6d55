import { defineTexts } from './texts';

export const applications = defineTexts({ en: {}, fr: {} });
