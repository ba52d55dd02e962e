import type { safety as english } from '../en/safety';
import type { Translation } from '../types';

export const safety: Translation<typeof english> = {
  safety: {
    before: 'La seguridad primero',
    own: 'Tus pasos',
    after: 'Termina con seguridad',
    noSteps: 'Aún no hay pasos. Edita la tarea para añadirlos.',
    lockedStep: 'Paso de seguridad bloqueado: %{words}',
    why: '¿Por qué?',
    whyTitle: 'Por qué importa',
    whyLocked:
      'Los pasos de seguridad están bloqueados para que los vea quien haga la tarea. Son orientativos: mandan la etiqueta o el manual.',
  },
  reminder: {
    title: 'Antes de empezar',
    air: {
      title: 'Ventila bien',
      line: 'Abre una ventana o enciende el extractor.',
    },
    mixing: {
      title: 'Nunca mezcles productos',
      line: 'Usa uno solo cada vez.',
    },
    children: {
      title: 'Aleja a niños y mascotas',
      line: 'De productos, cubos y ventanas.',
    },
    electricity: {
      title: 'Cuidado con la electricidad',
      line: 'Desenchufa antes. Mantén secos los enchufes.',
    },
    particular: 'Para las tareas de hoy',
    disclaimer:
      'Son consejos generales. Es tu responsabilidad seguir las instrucciones de tus aparatos y productos.',
    confirm: 'Entendido',
  },
  hazards: {
    title: 'Esta tarea implica',
    hint: '¿Lejía, una escalera, un aparato? Añádelo y tendrás sus pasos de seguridad.',
    staysOnceSaved: 'Al guardar, estos pasos de seguridad se quedan en la tarea.',
    add: 'Añadir',
    addHazard: 'Añadir un riesgo',
    locked: '%{name}, bloqueado',
    remove: 'Quitar %{name}',
    suggested: 'Pasos de seguridad sugeridos',
    dismiss: 'Ocultar sugerencias',
    pickTitle: '¿Qué implica?',
    likely: 'Probable',
    others: 'Otros',
    brings: {
      one: '%{count} paso de seguridad',
      other: '%{count} pasos de seguridad',
    },
    confirm: 'Añadir',
  },
  editor: {
    newTitle: 'Nueva tarea',
    editTitle: 'Editar tarea',
    name: 'Nombre',
    nameExample: '¿Qué hay que hacer?',
    minutes: 'Minutos',
    energy: 'Energía',
    energyLevels: {
      low: 'Baja',
      medium: 'Media',
      high: 'Alta',
    },
    frequency: 'Frecuencia',
    every: 'Repetir cada',
    unit: 'Unidad',
    units: {
      days: 'Días',
      weeks: 'Semanas',
    },
    intervalLapsed: 'Se guarda para cuando vuelva Plus. Hasta entonces: %{frequency}.',
    step: 'Paso %{number}',
    stepExample: 'Describe el paso',
    stepOptions: 'Opciones del paso %{number}',
    addStep: 'Añadir paso',
    stepsFull: 'Una tarea admite hasta %{most} pasos.',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    deleteTask: 'Eliminar tarea',
    deleteTitle: '¿Eliminar «%{name}»?',
    deleteMessage:
      'También se borran sus pasos y su programación. Las sesiones pasadas siguen en el historial.',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'Aún no se han guardado.',
    keepEditing: 'Seguir editando',
    discard: 'Descartar',
  },
  resetSteps: {
    action: 'Restablecer pasos',
    title: '¿Restablecer los pasos?',
    toTemplate: 'La tarea vuelve ahora mismo a sus pasos originales.',
    toFirstSaved: 'La tarea vuelve ahora mismo a los pasos con los que se creó.',
    going: 'Se quitan',
    returning: 'Vuelven',
    orderOnly: 'Solo cambia el orden.',
    nothing: 'Los pasos ya coinciden.',
    lockedStay: 'Los pasos de seguridad bloqueados no cambian.',
    needsUpdate:
      'Esta tarea viene de una versión más reciente. Actualiza la app para recuperar sus pasos originales.',
  },
};
