// How a record of each released format becomes one of the next. A record is not yet checked here, so a
// migration takes any shape. The values are written out, since a tool's defaults may change.

type StoredRecord = Record<string, unknown>;

const fieldsOf = (value: unknown) => Object(value) as StoredRecord;

/** Changes the payloads of one tool, in a project or in the project of a draft. */
function onPayloads(tool: string, change: (payload: StoredRecord) => StoredRecord) {
  return function migrate(record: StoredRecord): StoredRecord {
    const project = 'project' in record ? fieldsOf(record.project) : record;
    if (project.tool !== tool) return record;
    const changed = { ...project, payload: change(fieldsOf(project.payload)) };
    return project === record ? changed : { ...record, project: changed };
  };
}

/** The first leads from format 1 to format 2. */
export const MIGRATIONS = [
  onPayloads('wordsearch', (payload) => ({
    ...payload,
    instructions: null,
    wordBank: false,
    starterLetters: false,
    listClues: false,
    shape: 'square',
    message: '',
    versions: 1,
    otherVersions: [],
  })),
];
