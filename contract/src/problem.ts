import { z } from 'zod';

/** Every error that the API returns, by RFC 9457 `code`. */
export const PROBLEM_CATALOGUE = {
  malformed_request: { status: 400, title: 'The request is malformed' },
  upload_damaged: {
    status: 400,
    title: 'The uploaded file is incomplete or does not match its sha256',
  },
  photo_unreadable: { status: 400, title: 'The uploaded file is not a JPEG' },
  photo_not_expected: {
    status: 400,
    title: 'The parent record does not expect this photo',
  },
  password_unchanged: {
    status: 400,
    title: 'newPassword must differ from currentPassword',
  },
  invalid_credentials: { status: 401, title: 'Username or password incorrect' },
  unauthenticated: {
    status: 401,
    title: 'The token is missing, invalid, expired or revoked',
  },
  inactive: { status: 403, title: 'The account is disabled' },
  password_change_required: {
    status: 403,
    title: 'The password must be changed first',
  },
  link_invalid: {
    status: 403,
    title: 'The signed link is invalid or has expired',
  },
  not_found: { status: 404, title: 'The resource does not exist' },
  shift_already_open: {
    status: 409,
    title: 'The driver already has an open shift',
  },
  vehicle_in_use: {
    status: 409,
    title: 'The vehicle is in use by another driver',
  },
  vehicle_out_of_service: {
    status: 409,
    title: 'The vehicle is out of service',
  },
  vehicle_not_assigned: {
    status: 409,
    title: 'The vehicle is not assigned to the driver',
  },
  photo_already_stored: {
    status: 409,
    title: 'A different photo is already stored',
  },
  change_superseded: {
    status: 409,
    title: 'A change with a later timestamp is already stored',
  },
  job_cancelled: { status: 409, title: 'The job is cancelled' },
  job_reassigned: {
    status: 409,
    title: 'The job is assigned to another driver',
  },
  job_not_started: { status: 409, title: 'The job is not in progress' },
  invalid_transition: {
    status: 409,
    title: 'The status cannot follow the current status',
  },
  stop_removed: { status: 409, title: 'The stop was removed from its job' },
  username_taken: { status: 409, title: 'The username is already in use' },
  qr_code_taken: { status: 409, title: 'The qrCode is already in use' },
  driver_erased: { status: 409, title: 'The driver has been erased' },
  payload_too_large: { status: 413, title: 'The request body is too large' },
  mileage_too_low: {
    status: 422,
    title: "The mileage is below the vehicle's current mileage",
  },
  mileage_too_high: {
    status: 422,
    title: "The mileage is over 2000 km above the vehicle's current mileage",
  },
  mileage_below_start: {
    status: 422,
    title: 'The end mileage is below the start mileage',
  },
  proof_required: { status: 422, title: 'A delivered stop needs a proof' },
  fail_reason_required: {
    status: 422,
    title: 'A failed stop needs a failReason',
  },
  stops_unfinished: {
    status: 422,
    title: 'Every stop must be delivered or failed',
  },
  too_many_attempts: { status: 429, title: 'Too many failed sign-in attempts' },
  internal_error: { status: 500, title: 'Internal server error' },
  service_unavailable: {
    status: 503,
    title: 'The database or the media storage is unavailable',
  },
} as const;

export type ProblemCode = keyof typeof PROBLEM_CATALOGUE;

export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  // Not an enum: an installed app must recognise a newer server's problems.
  code: z.string(),
  detail: z.string().optional(),
  record: z.unknown().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
