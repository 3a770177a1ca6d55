import { defineTexts } from './texts';

export const vault = defineTexts({ en: {}, fr: {} });
