import account from './account';
import common from './common';
import documents from './documents';
import errors from './errors';
import image from './image';
import match from './match';
import pageCleanup from './pageCleanup';
import pageLayout from './pageLayout';
import papers from './papers';
import photo from './photo';
import mistakes from './mistakes';
import preview from './preview';
import review from './review';
import printer from './printer';
import printerErrors from './printerErrors';
import templateExamples from './templateExamples';
import templates from './templates';
import textPrint from './textPrint';
import tools from './tools';

export default {
  account,
  common,
  documents,
  errors,
  image,
  match,
  pageCleanup,
  pageLayout,
  papers,
  photo,
  mistakes,
  preview,
  review,
  printer,
  printerErrors,
  templateExamples,
  templates,
  textPrint,
  tools,
};
