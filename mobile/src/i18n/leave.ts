import { defineTexts } from './texts';

export const leave = defineTexts({ en: {}, fr: {} });
