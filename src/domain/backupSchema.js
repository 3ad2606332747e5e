import { array, boolean, number, object, string } from 'yup';

const revision = number().required().integer();

const remoteEntrySchema = object({
  id: string().required(),
  promptId: string().nullable().defined(),
  promptText: string().nullable(),
  body: string().defined(),
  tags: array(string().required()).required(),
  createdAt: string().required(),
  updatedAt: string().required(),
  deleted: boolean().required(),
  revision,
});

export const backupPageSchema = object({
  entries: array(remoteEntrySchema).required(),
  hasMore: boolean().required(),
})
  .required()
  .strict();

export const uploadResultSchema = object({
  accepted: array(object({ id: string().required(), revision })).required(),
  conflicts: array(remoteEntrySchema).required(),
})
  .required()
  .strict();
