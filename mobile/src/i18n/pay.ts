import { defineTexts } from './texts';

export const pay = defineTexts({ en: {}, fr: {} });
