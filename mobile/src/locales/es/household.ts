import type { household as english } from '../en/household';
import type { Translation } from '../types';

export const household: Translation<typeof english> = {
  household: {
    eyebrow: 'En equipo',
    offline: 'Sin conexión, los cambios se sincronizarán',
    deviceFull:
      'Este dispositivo no tiene espacio y no puede sincronizar. Libera un poco y se pondrá al día.',
    intro: {
      title: 'Reparte las tareas',
      message:
        'Hasta cinco personas en un mismo tablero. Tú eliges qué espacios compartir; los demás se quedan en este dispositivo.',
      create: 'Crear',
      join: 'Unirme',
      price: 'Para crear un hogar necesitas Plus. Unirse es gratis.',
      offline: 'Para crear un hogar o unirte necesitas conexión con el servidor.',
      notSetUp: 'Esta versión de la app no está configurada para compartir. Todo lo demás funciona igual.',
    },
    gone: {
      title: 'Ya no estás en el hogar',
      removed: 'Sus espacios siguen aquí como copia privada, con todos tus cambios.',
      secretLost:
        'La clave de este dispositivo no se restauró con sus datos. Los espacios siguen aquí como copia privada. Para volver a compartir, pide el código y únete.',
    },
    yourName: 'Tu nombre',
    yourNameHint: 'Solo lo ve tu hogar. Vale un apodo.',
    waiting: 'Un momento…',
    create: {
      title: 'Crear un hogar',
      rooms: 'Espacios para compartir',
      hint: 'Un espacio se comparte con sus tareas, pasos e historial. Puedes compartir más después.',
      noRooms: 'Aún no tienes espacios. Puedes añadirlos y compartirlos después.',
    },
    join: {
      title: 'Unirme a un hogar',
      hint: 'Pide el código a un miembro. Tus espacios siguen siendo privados.',
      incomplete: 'Escribe los 8 caracteres.',
    },
    code: {
      title: 'Código de invitación',
      hint: 'Cualquiera con este código puede unirse.',
      full: 'Las cinco plazas están ocupadas.',
      copy: 'Copiar',
      share: 'Compartir',
      copied: 'Código copiado.',
      invitationCopied: 'Invitación copiada. Pégala en un mensaje.',
      notCopied: 'No se pudo copiar el código. Selecciónalo y cópialo tú.',
      invitation: 'Únete a mi hogar en %{app}. El código es %{code}',
      regenerate: 'Generar otro código',
      regenerateTitle: '¿Generar otro código?',
      regenerateMessage: 'El código actual dejará de funcionar. Quienes ya se unieron se quedan.',
      regenerateConfirm: 'Generar',
    },
    lapsed: {
      owner:
        'Sin Plus no puede unirse nadie más, y los espacios compartidos cuentan para el límite gratuito de cada miembro.',
      member:
        'Quien administra el hogar no tiene Plus: no puede unirse nadie más y los espacios compartidos cuentan para el límite gratuito.',
    },
    catchingUp: 'Descargando los pasos y el historial del hogar…',
    members: {
      title: 'Miembros · %{count} de %{most}',
      owner: 'Admin',
      remove: 'Quitar a %{name}',
      removeTitle: '¿Quitar a %{name}?',
      removeMessage:
        'Conservará una copia privada de los espacios compartidos. El código de invitación cambiará.',
      removeConfirm: 'Quitar',
    },
    leave: {
      action: 'Salir del hogar',
      title: '¿Salir del hogar?',
      message:
        'Conservas una copia privada de los espacios compartidos. En el plan gratuito cuentan entre tus tres espacios.',
      handsOver: '%{name} pasará a administrar el hogar.',
      last: 'No queda nadie más, así que el tablero compartido se borrará del servidor.',
      confirm: 'Salir',
      done: 'Has salido del hogar. Sus espacios son ahora tu copia privada.',
    },
    room: {
      shared: 'Compartido con el hogar',
      sharedHint: 'Todos los miembros pueden verlo y editarlo.',
      shareTitle: '¿Compartir %{name}?',
      shareMessage:
        'Todos los miembros verán sus tareas, pasos e historial, y podrán editarlo. No podrá volver a ser privado.',
    },
  },
  assignments: {
    title: 'Asignaciones',
    summary: 'Quién hace qué',
    fresh: { one: '%{count} nueva', other: '%{count} nuevas' },
    incoming: 'Para ti',
    outgoing: 'Enviadas por ti',
    empty: {
      title: 'Aún no hay asignaciones',
      message: 'Abre una tarea de un espacio compartido para pedirle a alguien que la haga.',
      action: 'Ir a Espacios',
    },
    assign: 'Asignar',
    assignHint: 'Pide a alguien que haga esta tarea',
    assignedTo: 'Asignada a',
    choose: '¿Quién se encarga?',
    myself: 'Lo hago yo',
    from: 'De %{name}',
    to: 'Para %{name}',
    accept: 'Aceptar',
    reject: 'Rechazar',
    handBack: 'Devolver',
    handBackTitle: '¿Devolver esta tarea?',
    withdraw: 'Retirar',
    status: { pending: 'Pendiente', accepted: 'Aceptada', rejected: 'Rechazada', done: 'Hecha' },
    alert: {
      pending: '%{name} te pide que hagas «%{task}»',
      accepted: '%{name} ha aceptado «%{task}»',
      rejected: '%{name} no puede hacer «%{task}»',
      done: '%{name} ha hecho «%{task}»',
    },
  },
  serverProblem: {
    lockedStep: 'Los pasos de seguridad están bloqueados, así que ese cambio se ha deshecho.',
    templateChanged: 'Una tarea conserva los pasos de los que partió, así que ese cambio se ha deshecho.',
    parentChanged: 'Eso no se puede mover, así que ha vuelto a su sitio.',
    notAuthor: 'Solo quien lo creó puede cambiarlo.',
    notRecipient: 'Solo puede responder la persona a quien se le pidió.',
    invalidRecord: 'El servidor no aceptó un cambio. Se queda solo en este dispositivo.',
    parentMissing:
      'El servidor no tiene el espacio o la tarea de un cambio. Se queda solo en este dispositivo.',
    recipientNotMember: 'Esa persona ha salido del hogar, así que la tarea no se asignó.',
    alreadyAssigned: 'Otra persona asignó esa tarea antes.',
    boardFull:
      'El tablero compartido está lleno, así que lo último que añadiste se queda solo en este dispositivo.',
    notAMember: 'Ya no estás en este hogar.',
    notOwner: 'Solo puede hacerlo quien administra el hogar.',
    codeNotFound: 'Código no encontrado',
    householdFull: 'El hogar está completo (5)',
    ownerNeedsPlus: 'Nadie puede unirse hasta que quien administra el hogar tenga Plus.',
    alreadyInHousehold: 'Ya estás en un hogar.',
    tooManyRequests: 'Demasiadas solicitudes. Espera un minuto y vuelve a intentarlo.',
    tooManyWrongCodes: 'Demasiados códigos incorrectos. Vuelve a intentarlo en 15 minutos.',
    storageFull: 'El servidor se ha quedado sin espacio. Inténtalo más tarde.',
    unreachable: 'No se pudo conectar con el servidor. Revisa tu conexión y vuelve a intentarlo.',
    other: 'El servidor no pudo hacerlo. Vuelve a intentarlo en un momento.',
  },
};
