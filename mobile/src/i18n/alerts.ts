import { defineTexts } from './texts';

export const alerts = defineTexts({ en: {}, fr: {} });
