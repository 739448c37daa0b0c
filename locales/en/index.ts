import account from './account';
import capture from './capture';
import arithmetic from './arithmetic';
import chinese from './chinese';
import common from './common';
import documents from './documents';
import errors from './errors';
import image from './image';
import english from './english';
import japanese from './japanese';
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
import study from './study';
import scanner from './scanner';
import webPage from './webPage';
import tools from './tools';

export default {
  account,
  capture,
  arithmetic,
  chinese,
  common,
  documents,
  errors,
  image,
  english,
  japanese,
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
  study,
  scanner,
  webPage,
  tools,
};
