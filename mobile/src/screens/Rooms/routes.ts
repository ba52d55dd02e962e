import type { ScreenTable } from '../../navigation/routes';

export type RoomRoutes = {
  RoomDetail: { roomId: string };
  AddTask: { roomId: string };
  TaskDetail: { taskId: string };
};

export const roomScreens: ScreenTable<RoomRoutes> = {
  TaskDetail: {
    path: 'tasks/:taskId',
    load: async () => (await import('./TaskDetailScreen')).TaskDetailScreen,
  },
  RoomDetail: {
    path: 'rooms/:roomId',
    load: async () => (await import('./RoomDetailScreen')).RoomDetailScreen,
  },
  AddTask: { path: 'rooms/:roomId/add', load: async () => (await import('./AddTaskScreen')).AddTaskScreen },
};
