import type {
  BankApi,
  ExamPaper,
  PaperQuery,
  QuestionMatch,
  SearchQuery,
  Session,
} from '@/api/bankApi';
import { AppError, type ErrorCode } from '@/utils/errors';

export const FAKE_SIGN_IN_CODE = '123456';

export const SAMPLE_MATCH: QuestionMatch = {
  id: 'q81',
  subject: 'math',
  grade: 8,
  stem: '已知 $x+\\frac{1}{x}=3$，求 $x^2+\\frac{1}{x^2}$ 的值。',
  answer: '$7$',
  analysis: '$3^2-2=7$',
  imageUrl: null,
  figureIsMissing: false,
  score: 0.96,
};

export const SAMPLE_PAPER: ExamPaper = {
  id: 'p7',
  grade: 3,
  subject: 'math',
  term: '1',
  type: 'final',
  title: '三年级数学上学期期末练习卷',
  pdfUrl: 'https://api.example.com/papers/p7/pdf?version=1',
  pages: 4,
};

/** Only the markers that begin and end a PDF. */
export const SAMPLE_PDF = new TextEncoder().encode('%PDF-1.7\n%%EOF\n');

/** Returns canned records. Set `delayMs` to delay every call, and `failureCode` to fail it. */
export class FakeBankApi implements BankApi {
  delayMs = 0;
  failureCode: ErrorCode | null = null;
  matches = [SAMPLE_MATCH];
  papers = [SAMPLE_PAPER];
  pdf: Uint8Array = SAMPLE_PDF;
  readonly filesByUrl = new Map<string, Uint8Array>();
  readonly receivedQueries: SearchQuery[] = [];

  requestCode = () => this.simulateNetwork();

  signOut = () => this.simulateNetwork();

  deleteAccount = () => this.simulateNetwork();

  verifyCode = async (email: string, code: string): Promise<Session> => {
    await this.simulateNetwork();
    if (code !== FAKE_SIGN_IN_CODE) throw new AppError('invalid_code', `Unexpected code ${code}`);
    return {
      token: 'fake-token',
      user: { uid: 'user-1', email, createdAt: '2027-01-01T00:00:00Z' },
    };
  };

  searchQuestions = async (query: SearchQuery, signal?: AbortSignal) => {
    this.receivedQueries.push(query);
    await this.simulateNetwork(signal);
    return this.matches;
  };

  listPapers = async ({ offset, limit }: PaperQuery, signal?: AbortSignal) => {
    await this.simulateNetwork(signal);
    return this.papers.slice(offset ?? 0).slice(0, limit);
  };

  downloadPaper = async (_source: unknown, { signal }: { signal?: AbortSignal }) => {
    await this.simulateNetwork(signal);
    return this.pdf;
  };

  convertDocument = this.downloadPaper;

  downloadFile = async (url: string) => {
    await this.simulateNetwork();
    const bytes = this.filesByUrl.get(url);
    if (!bytes) throw new AppError('unknown', `No file at ${url}`);
    return bytes;
  };

  private async simulateNetwork(signal?: AbortSignal): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        signal?.addEventListener('abort', () =>
          reject(new AppError('cancelled', 'Request aborted')),
        );
      });
    }
    if (this.failureCode !== null) throw new AppError(this.failureCode, 'Injected failure');
  }
}
