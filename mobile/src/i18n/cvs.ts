import { defineTexts } from './texts';

export const cvs = defineTexts({ en: {}, fr: {} });
