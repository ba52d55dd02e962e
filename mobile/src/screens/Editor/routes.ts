import type { ScreenTable } from '../../navigation/routes';

export type EditorRoutes = {
  TaskEditor: { roomId: string; taskId?: string };
};

export const editorScreens: ScreenTable<EditorRoutes> = {
  TaskEditor: {
    path: 'rooms/:roomId/edit/:taskId?',
    modal: true,
    load: async () => (await import('./TaskEditorScreen')).TaskEditorScreen,
  },
};
