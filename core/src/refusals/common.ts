export const COMMON_REFUSALS = {
  malformed: [400, "The request is not valid: {{detail}}"],
  signed_out: [401, "Please sign in"],
  forbidden: [403, "You do not have permission to do this"],
  not_found: [404, "Not found"],
  request_reused: [409, "This request ID was already used for a different request"],
  too_large: [413, "The request is too large"],
  too_many_requests: [429, "Too many requests; please wait a moment"],
  server_fault: [500, "Something went wrong on our side; please try again"],
  unavailable: [503, "The service is not available right now; please try again"],
} as const;
