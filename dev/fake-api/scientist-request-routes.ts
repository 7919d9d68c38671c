import {
  type ScientistRequest,
  scientistRequestBodySchema,
} from '../../models/account';
import {ApiError} from '../../models/api-errors';
import {
  assertNoCoordinatesInText,
  parseRequestInput,
} from '../../models/request-validation';
import {formatStartOfDay} from '../../server/time';
import {
  type FakeRequest,
  type FakeResponse,
  rejectNotFound,
  requireAccount,
  type RouteTable,
} from './request';
import {type FakeAccount, type FakeApiState, storeMail} from './state';

function assertAdmin(request: FakeRequest): void {
  if (requireAccount(request).user.role !== 'admin') {
    throw new ApiError('admin_required', 'The route requires the role admin');
  }
}

function getApplicant(
  state: FakeApiState,
  {userId}: ScientistRequest,
): FakeAccount {
  return (
    state.accounts.find(({user}) => user.id === userId) ??
    rejectNotFound('applicant')
  );
}

function decideRequest(
  request: FakeRequest,
  status: 'approved' | 'rejected',
): FakeResponse {
  assertAdmin(request);
  const {state, parameter} = request;
  const scientistRequest =
    state.scientistRequests.find(({id}) => id === parameter) ??
    rejectNotFound('scientist request');
  if (scientistRequest.status !== 'pending') {
    throw new ApiError(
      'request_decided',
      `status is already ${scientistRequest.status}`,
    );
  }
  scientistRequest.status = status;
  scientistRequest.decidedAt = new Date(request.nowMs).toISOString();
  const applicant = getApplicant(state, scientistRequest);
  applicant.user.role = status === 'approved' ? 'scientist' : 'citizen';
  storeMail(state, {
    to: applicant.email,
    subject: 'Scientist request',
    text: `Your request was ${status}.`,
  });
  return {status: 200, body: scientistRequest};
}

export const scientistRequestRoutes: RouteTable = {
  'POST /scientist-requests'(request) {
    const {user} = requireAccount(request);
    const fields = parseRequestInput(scientistRequestBodySchema, request.body);
    assertNoCoordinatesInText(fields);
    if (user.role !== 'citizen') {
      throw new ApiError('request_exists', `role is already ${user.role}`);
    }
    const scientistRequest: ScientistRequest = {
      ...fields,
      id: crypto.randomUUID(),
      userId: user.id,
      status: 'pending',
      createdAt: formatStartOfDay(request.nowMs),
      decidedAt: null,
    };
    request.state.scientistRequests.push(scientistRequest);
    user.role = 'scientist_pending';
    return {status: 201, body: scientistRequest};
  },

  'GET /admin/requests'(request) {
    assertAdmin(request);
    const items = request.state.scientistRequests
      .filter(({status}) => status === 'pending')
      .map(item => ({...item, email: getApplicant(request.state, item).email}));
    return {status: 200, body: {items}};
  },

  'POST /admin/requests/:id/approve': request =>
    decideRequest(request, 'approved'),

  'POST /admin/requests/:id/reject': request =>
    decideRequest(request, 'rejected'),
};
