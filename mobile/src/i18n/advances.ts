import { defineTexts } from './texts';

export const advances = defineTexts({ en: {}, fr: {} });
