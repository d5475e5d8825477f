import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support/scene';
import { getButton, getField } from '../support/test';

const REGISTER_TITLE = /Close the register/;
const LONG_TITLE = /Deep clean/;

function openNewProcedure(page: Page, t: TFunction) {
  return getButton(page, t('library.add.blank')).click();
}

async function openProcedure(page: Page, t: TFunction, title = REGISTER_TITLE) {
  await getButton(page, title).filter({ hasText: /·/ }).first().click();
  await getButton(page, t('common.edit')).click();
  await getField(page, t('editor.titleLabel')).waitFor();
}

async function openRow(page: Page, t: TFunction, rowName: RegExp, title = REGISTER_TITLE) {
  await openProcedure(page, t, title);
  await getButton(page, rowName).click();
}

/** Presses the buttons named by `getNames` in the sample procedure's editor, in order. */
function createButtonScene(name: string, getNames: (t: TFunction) => (string | RegExp)[]): Scene {
  return {
    name,
    query: 'sample',
    open: async (page, t) => {
      await openProcedure(page, t);
      for (const buttonName of getNames(t)) {
        await getButton(page, buttonName).click();
      }
    },
  };
}

async function typeOnFullDisk(page: Page, t: TFunction) {
  await openProcedure(page, t);
  await getField(page, t('editor.titleLabel')).fill('Close the till');
  await getButton(page, t('common.retry')).waitFor();
}

function toggleNote(page: Page, t: TFunction) {
  return page.getByRole('switch', { name: t('editor.note.switch') }).click();
}

export const editorScenes: Scene[] = [
  { name: 'editor-procedure-new', open: openNewProcedure },
  createButtonScene('editor-procedure', () => []),
  {
    name: 'editor-procedure-long',
    query: 'sample=long',
    open: (page, t) => openProcedure(page, t, LONG_TITLE),
  },
  {
    name: 'editor-procedure-long-steps',
    query: 'sample=long',
    open: async (page, t) => {
      await openProcedure(page, t, LONG_TITLE);
      await getButton(page, /Task 5/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-procedure-incomplete-question',
    query: 'sample',
    open: async (page, t) => {
      await openProcedure(page, t);
      await getButton(page, t('editor.outline.addQuestion')).click();
      await getField(page, t('editor.question.textLabel')).fill('Who signs the slip?');
      await getButton(page, t('common.done')).click();
      await getButton(page, t('editor.outline.addQuestion')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-procedure-draft-menu',
    open: async (page, t) => {
      await openNewProcedure(page, t);
      await getField(page, t('editor.titleLabel')).fill('Open the shop');
      await getButton(page, t('common.more')).click();
    },
  },
  createButtonScene('editor-procedure-delete', (t) => [
    t('common.more'),
    t('common.deleteProcedure.action'),
  ]),
  createButtonScene('editor-procedure-category', (t) => [
    t('editor.category.current', { name: 'Counter' }),
  ]),
  createButtonScene('editor-procedure-label', (t) => [t('editor.label.add')]),
  createButtonScene('editor-procedure-step-menu', (t) => [
    t('editor.outline.menu.step', { number: 2 }),
  ]),
  { name: 'editor-not-saved', query: 'sample&disk=full', open: typeOnFullDisk },
  {
    name: 'editor-not-saved-leave',
    query: 'sample&disk=full',
    open: async (page, t) => {
      await typeOnFullDisk(page, t);
      await getButton(page, t('common.back')).click();
      await getButton(page, t('editor.leave.stay')).waitFor();
    },
  },
  createButtonScene('editor-step-new', (t) => [t('editor.outline.addStep')]),
  createButtonScene('editor-step', () => [/Count the drawer/]),
  {
    name: 'editor-step-note-empty',
    query: 'sample',
    open: async (page, t) => {
      await openRow(page, t, /Fill in the slip/);
      await toggleNote(page, t);
    },
  },
  {
    name: 'editor-step-note-hidden',
    query: 'sample',
    open: async (page, t) => {
      await openRow(page, t, /Count the drawer/);
      await toggleNote(page, t);
    },
  },
  {
    name: 'editor-step-note-too-long',
    query: 'sample',
    open: async (page, t) => {
      await openRow(page, t, /Count the drawer/);
      await getField(page, t('editor.note.label')).fill('Lock the front door first. '.repeat(12));
    },
  },
  {
    name: 'editor-step-long',
    query: 'sample=long',
    open: (page, t) => openRow(page, t, /Tắt máy/, LONG_TITLE),
  },
  createButtonScene('editor-step-delete', (t) => [
    /Count the drawer/,
    t('editor.deleteStep.action'),
  ]),
  createButtonScene('editor-question-new', (t) => [t('editor.outline.addQuestion')]),
  createButtonScene('editor-question', () => [/How much float/]),
  createButtonScene('editor-question-incomplete', (t) => [
    /How much float/,
    t('editor.question.removeOption', { letter: 'B' }),
  ]),
  {
    name: 'editor-question-long',
    query: 'sample=long',
    open: async (page, t) => {
      await openProcedure(page, t, LONG_TITLE);
      await getButton(page, t('editor.outline.addQuestion')).scrollIntoViewIfNeeded();
      await getButton(page, t('editor.outline.menu.question', { number: 1 })).waitFor();
      await getButton(page, LONG_TITLE).last().click();
    },
  },
];
