import { defineRefusals } from '../../api/refusal';

export const fileRefusals = defineRefusals({
  pdf_required: {
    status: 415,
    text: { fr: 'Ce fichier doit être un PDF.', en: 'This file must be a PDF.' },
  },
  file_empty: {
    status: 422,
    field: 'file',
    text: { fr: 'Ce fichier est vide.', en: 'This file is empty.' },
  },
  file_too_large: {
    status: 413,
    field: 'file',
    text: ({ megabytes }: { megabytes: number }) => ({
      fr: `Ce fichier est trop lourd\u00a0: ${megabytes} Mo au plus.`,
      en: `This file is too large: ${megabytes} MB at most.`,
    }),
  },
  file_type_refused: {
    status: 415,
    field: 'file',
    text: ({ found, word }: { found: string | null; word: boolean }) => ({
      fr: `${found ? `Le format ${found}` : 'Ce type de fichier'} n’est pas accepté. Envoyez un PDF${word ? ', un document Word (DOC, DOCX)' : ''} ou une photo (JPEG, PNG, HEIC).`,
      en: `${found ? `The ${found} format` : 'This type of file'} is not accepted. Send a PDF${word ? ', a Word document (DOC, DOCX)' : ''} or a photo (JPEG, PNG, HEIC).`,
    }),
  },
  file_locked: {
    status: 422,
    field: 'file',
    text: {
      fr: 'Ce fichier est protégé par un mot de passe. Enregistrez-le en PDF, sans mot de passe.',
      en: 'This file is protected by a password. Save it as a PDF with no password.',
    },
  },
  file_has_macros: {
    status: 415,
    field: 'file',
    text: {
      fr: 'Les documents à macros ne sont pas acceptés. Enregistrez celui-ci en PDF.',
      en: 'Documents with macros are not accepted. Save this one as a PDF.',
    },
  },
  file_damaged: {
    status: 422,
    field: 'file',
    text: {
      fr: 'Ce fichier est incomplet ou abîmé. Son téléchargement a peut-être été coupé\u00a0: récupérez-le de nouveau.',
      en: 'This file is incomplete or damaged. Its download may have been cut short: get it again.',
    },
  },
  photo_too_large: {
    status: 422,
    field: 'file',
    text: ({ megapixels }: { megapixels: number }) => ({
      fr: `Cette image est trop grande\u00a0: ${megapixels} mégapixels au plus.`,
      en: `This picture is too large: ${megapixels} megapixels at most.`,
    }),
  },
  storage_full: {
    status: 422,
    field: 'file',
    text: ({ megabytes }: { megabytes: number }) => ({
      fr: `Votre espace de ${megabytes} Mo est plein. Supprimez un CV ou un document.`,
      en: `Your ${megabytes} MB of storage is full. Delete a CV or a document.`,
    }),
  },
  file_lost: {
    status: 410,
    text: ({ fileName }: { fileName: string }) => ({
      fr: `Le fichier «\u00a0${fileName}\u00a0» est perdu ou abîmé de notre côté. Demandez-le à votre agence, ou renvoyez-le s’il vient de vous.`,
      en: `The file “${fileName}” is lost or damaged on our side. Ask your agency for it, or send it again if it came from you.`,
    }),
  },
  file_removed: {
    status: 410,
    text: {
      fr: 'Ce fichier a été supprimé ou remplacé depuis son envoi.',
      en: 'This file has been deleted or replaced since it was sent.',
    },
  },
});
