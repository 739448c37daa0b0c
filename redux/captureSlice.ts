import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QuestionMatch, SearchQuery } from '@/api/bankApi';
import type { Subject } from '@/types/curriculum';
import type { MistakeReason } from '@/types/mistake';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';
import type { CropRect, StoredPhoto } from '@/types/photo';

import { removeQuestions } from './mistakesSlice';

/** The details of a question. All but the reason carry over to the next one. */
export interface CaptureDetails {
  subject: Subject | null;
  grade: number | null;
  tags: string[];
  reason: MistakeReason;
}

interface QuestionDraft {
  /** Null until the crop has been recognized. */
  text: string | null;
  /** The submitted search; typing does not change it. */
  query: Omit<SearchQuery, 'grade'>;
  /** Whether the user set the subject for this question, as opposed to its carrying over. */
  isSubjectChosen: boolean;
  selectedMatch: QuestionMatch | null;
}

export interface CaptureState {
  step: 'photo' | 'crop' | 'question';
  /** Null for a typed question. */
  photo: StoredPhoto | null;
  pageSettings: PageSettings;
  question: QuestionDraft;
  details: CaptureDetails;
  /** The crops already saved from `photo`. */
  savedCrops: CropRect[];
  /** The questions saved since the last `finishCapture`. */
  savedQuestionIds: string[];
}

const EMPTY_QUESTION: QuestionDraft = {
  text: null,
  query: { q: '' },
  isSubjectChosen: false,
  selectedMatch: null,
};

const initialState: CaptureState = {
  step: 'photo',
  photo: null,
  pageSettings: DEFAULT_PAGE_SETTINGS,
  question: EMPTY_QUESTION,
  details: { subject: null, grade: null, tags: [], reason: 'unknown' },
  savedCrops: [],
  savedQuestionIds: [],
};

/** Returns a crop of the same size directly below `crop`, where the next question usually is. */
function getNextCrop(crop: CropRect): CropRect {
  return { ...crop, y: Math.min(crop.y + crop.height, 1 - crop.height) };
}

const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    setCapturePhoto(state, { payload: photo }: PayloadAction<StoredPhoto | null>) {
      state.step = photo ? 'crop' : 'photo';
      state.photo = photo;
      state.pageSettings = {
        ...DEFAULT_PAGE_SETTINGS,
        removeRedInk: state.pageSettings.removeRedInk,
      };
      state.question = EMPTY_QUESTION;
      state.savedCrops = [];
    },
    setCaptureStep(state, { payload: step }: PayloadAction<CaptureState['step']>) {
      state.step = step;
    },
    setCaptureCrop(state, { payload: crop }: PayloadAction<CropRect>) {
      state.pageSettings.crop = crop;
      state.question = EMPTY_QUESTION;
    },
    setCapturePageSettings(state, { payload: pageSettings }: PayloadAction<PageSettings>) {
      state.pageSettings = pageSettings;
    },
    setCaptureText({ question }, { payload: text }: PayloadAction<string>) {
      question.text = text;
      question.selectedMatch = null;
    },
    submitCaptureText({ question, details }) {
      const subject = question.isSubjectChosen ? details.subject : null;
      question.query = { q: question.text?.trim() ?? '', subject: subject ?? undefined };
    },
    chooseCaptureMatch(
      { question, details },
      { payload: match }: PayloadAction<QuestionMatch | null>,
    ) {
      question.selectedMatch = match;
      if (match && !question.isSubjectChosen) details.subject = match.subject;
    },
    updateCaptureDetails(
      { question, details },
      { payload: changes }: PayloadAction<Partial<CaptureDetails>>,
    ) {
      if (changes.subject && changes.subject !== details.subject) {
        question.isSubjectChosen = true;
        if (!question.selectedMatch) question.query.subject = changes.subject;
      }
      Object.assign(details, changes);
    },
    startNextQuestion(state, { payload: savedQuestionId }: PayloadAction<string>) {
      const { crop } = state.pageSettings;
      state.savedQuestionIds.push(savedQuestionId);
      state.savedCrops.push(crop);
      state.step = state.photo ? 'crop' : 'question';
      state.pageSettings = { ...state.pageSettings, crop: getNextCrop(crop), layout: 'auto' };
      state.question = EMPTY_QUESTION;
      state.details.reason = initialState.details.reason;
    },
    clearSavedQuestions(state) {
      state.savedQuestionIds = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeQuestions.fulfilled, (state, { meta: { arg: deletedIds } }) => {
      state.savedQuestionIds = state.savedQuestionIds.filter((id) => !deletedIds.includes(id));
    });
  },
});

export const {
  chooseCaptureMatch,
  clearSavedQuestions,
  setCaptureCrop,
  setCapturePageSettings,
  setCapturePhoto,
  setCaptureStep,
  setCaptureText,
  startNextQuestion,
  submitCaptureText,
  updateCaptureDetails,
} = captureSlice.actions;
export default captureSlice.reducer;
