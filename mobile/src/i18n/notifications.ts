import { defineTexts } from './texts';

export const notifications = defineTexts({ en: {}, fr: {} });
