import { defineTexts } from './texts';

export const cities = defineTexts({ en: {}, fr: {} });
