import { defineTexts } from './texts';

export const diary = defineTexts({ en: {}, fr: {} });
