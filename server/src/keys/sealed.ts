/** Every column that holds sealed bytes: the purpose of its key, and the ID that each value is bound to. */
export const SEALED = {
  answers: { purpose: "application-answers", table: "applications", column: "sealed_answers", boundTo: "id" },
  photo: { purpose: "id-photo", table: "id_photos", column: "sealed_jpeg", boundTo: "application_id" },
  authenticator: {
    purpose: "authenticator",
    table: "second_steps",
    column: "sealed_key",
    boundTo: "user_id",
  },
} as const;
