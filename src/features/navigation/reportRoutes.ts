import type {DocumentRequest} from '../documents/documentRequest';

export type ReportRoutes = {
  Reports: {residentId?: string} | undefined;
  Document: DocumentRequest;
};
