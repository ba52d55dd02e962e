import type { ScreenTable } from '../../navigation/routes';

export type EditorRoutes = {
  TaskEditor: { roomId: string; taskId?: string };
};

export const editorScreens: ScreenTable<EditorRoutes> = {
  TaskEditor: {
    path: 'rooms/:roomId/edit/:taskId?',
    modal: true,
    load: async () => {
      const [{ TaskEditorScreen }] = await Promise.all([
        import('./TaskEditorScreen'),
        import('../../components/safety/useSafetyText').then(({ preloadSafetyText }) => preloadSafetyText()),
      ]);
      return TaskEditorScreen;
    },
  },
};
