import { createStore, type StoreApi } from 'zustand/vanilla';

export const AUTOSAVE_DEBOUNCE_MS = 500;

export type SaveStatus = 'saved' | 'saving' | 'overLimit' | 'failed';

interface AutosaveState<Fields> {
  /** What the user sees. Only the user changes it: a save never writes back. */
  fields: Fields;
  /** `fields` has changed since the last successful write. */
  isDirty: boolean;
  /** The rejection of the last write, until a write succeeds. */
  failure: { error: unknown } | null;
}

export interface AutosaveOptions<Fields> {
  initialFields: Fields;
  /** Stores every field that is within its limit. */
  write: (fields: Fields) => Promise<void>;
  hasOverLimitText: (fields: Fields) => boolean;
}

/** Holds the fields of one editor, and writes them once typing pauses. */
export class Autosave<Fields> {
  readonly stateStore: StoreApi<AutosaveState<Fields>>;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private isPaused = false;

  constructor(private readonly options: AutosaveOptions<Fields>) {
    this.stateStore = createStore<AutosaveState<Fields>>(() => ({
      fields: options.initialFields,
      isDirty: false,
      failure: null,
    }));
  }

  getFields(): Fields {
    return this.stateStore.getState().fields;
  }

  getStatus(): SaveStatus {
    const { fields, isDirty, failure } = this.stateStore.getState();
    if (failure) {
      return 'failed';
    }
    if (this.options.hasOverLimitText(fields)) {
      return 'overLimit';
    }
    return isDirty ? 'saving' : 'saved';
  }

  /** For typing: writes after AUTOSAVE_DEBOUNCE_MS without another change. */
  update(changedFields: Partial<Fields>): void {
    this.stateStore.setState({ fields: { ...this.getFields(), ...changedFields }, isDirty: true });
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => this.flush(), AUTOSAVE_DEBOUNCE_MS);
  }

  /** For taps: writes at once. */
  updateAndFlush(changedFields: Partial<Fields>): Promise<boolean> {
    this.update(changedFields);
    return this.flush();
  }

  /** Writes pending changes. Resolves to whether closing the editor now would lose nothing. */
  async flush(): Promise<boolean> {
    clearTimeout(this.debounceTimer);
    while (this.stateStore.getState().isDirty && !this.isPaused) {
      const fields = this.getFields();
      try {
        await this.options.write(fields);
      } catch (error) {
        this.stateStore.setState({ failure: { error } });
        return false;
      }
      this.stateStore.setState({ isDirty: this.getFields() !== fields, failure: null });
    }
    return this.isPaused || this.getStatus() === 'saved';
  }

  /** Cancels the pending write, so that closing the editor does not attempt it again. */
  discardChanges(): void {
    this.stateStore.setState({ isDirty: false, failure: null });
  }

  /** Stops all writes, so that pending text cannot re-create a deleted record. */
  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    void this.flush();
  }
}
