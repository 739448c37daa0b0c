import account from './account';
import capture from './capture';
import common from './common';
import documents from './documents';
import errors from './errors';
import image from './image';
import match from './match';
import me from './me';
import mistakes from './mistakes';
import pageCleanup from './pageCleanup';
import pageLayout from './pageLayout';
import papers from './papers';
import photo from './photo';
import preview from './preview';
import materials from './materials';
import notes from './notes';
import review from './review';
import printer from './printer';
import printerErrors from './printerErrors';
import templateExamples from './templateExamples';
import templates from './templates';
import textPrint from './textPrint';
import tools from './tools';

export default {
  account,
  capture,
  common,
  documents,
  errors,
  image,
  match,
  me,
  mistakes,
  pageCleanup,
  pageLayout,
  papers,
  photo,
  preview,
  materials,
  notes,
  review,
  printer,
  printerErrors,
  templateExamples,
  templates,
  textPrint,
  tools,
};
