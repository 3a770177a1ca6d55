import { defineTexts } from './texts';

export const contracts = defineTexts({ en: {}, fr: {} });
