import { bookKind, type Book } from '../book/book';
import { object, string } from 'yup';
import { DEFAULT_PAGE_SETUP, pageSetupSchema, type PageSetup } from '../page/setup';
import { findTool } from '../tools/registry';
import type { BasePayload, Kind } from '../tools/tool';
import { checked, decodeRecord, idField, timeField, TooNew } from './format';
import { findKind, kindOf } from './kinds';

export interface Project<Payload extends BasePayload = BasePayload> {
  id: string;
  name: string;
  tool: string;
  createdAt: string;
  updatedAt: string;
  /** Relative to the library. */
  thumbnailUri: string | null;
  pageSetup: PageSetup;
  payload: Payload;
}

export const LONGEST_NAME = 60;

const NAME_FAULT = `A name needs 1 to ${LONGEST_NAME} characters`;

export const nameField = string()
  .required(NAME_FAULT)
  .matches(/\S/, NAME_FAULT)
  .max(LONGEST_NAME, NAME_FAULT);

const projectSchema = object({
  id: idField,
  name: nameField,
  tool: string().required(),
  createdAt: timeField,
  updatedAt: timeField,
  thumbnailUri: string().nullable().defined(),
  pageSetup: pageSetupSchema.required(),
  payload: object().required(),
}).required();

/** `text`, cut to a name's length without splitting a character. */
export const shortened = (text: string, length = LONGEST_NAME): string =>
  text
    .trim()
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** A project goes by its title until the user renames it. */
export const automaticName = (tool: Kind, payload: BasePayload): string =>
  shortened(payload.title) || tool.name;

export function newProject<Payload extends BasePayload>(
  tool: Kind<Payload>,
  id: string,
  now: string,
  payload = tool.defaults,
): Project<Payload> {
  return {
    id,
    name: automaticName(tool, payload),
    tool: tool.id,
    createdAt: now,
    updatedAt: now,
    thumbnailUri: null,
    pageSetup: DEFAULT_PAGE_SETUP,
    payload,
  };
}

export const isBook = (project: Project): project is Project<Book> => project.tool === bookKind.id;

export const photosIn = (project: Project): string[] => kindOf(project).photos?.(project.payload) ?? [];

export function checkedProject(record: unknown): Project {
  const project = checked<Project>(projectSchema, record);
  const tool = findKind(project.tool);
  if (!tool) throw new TooNew();
  checked(tool.schema, project.payload);
  if (isBook(project) && !project.payload.sections.every((section) => findTool(section.tool)))
    throw new TooNew();
  return project;
}

export const decodeProject = (bytes: Uint8Array): Project => checkedProject(decodeRecord(bytes));
