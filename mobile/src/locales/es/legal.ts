import type { LegalText } from '../legal';

export const legal: LegalText = {
  Terms: {
    'Usar la app': [
      'El plan gratuito incluye tres espacios y no caduca. Lo que escribes en la app es tuyo.',
      'El contenido de seguridad es una orientación general. Sigues siendo responsable de seguir las instrucciones de tus aparatos y productos.',
    ],
    'Pagar Plus': [
      'Tu tienda de apps cobra el precio que se muestra antes de comprar.',
      'Los planes Mensual y Anual se renuevan hasta que los canceles en la tienda. Borrar la app o sus datos no los cancela.',
      'Si la tienda te ofrece una prueba gratuita, el primer pago se cobra al terminar, salvo que canceles antes. Hay una prueba por persona.',
      'El plan de por vida es un solo pago. Comprarlo no cancela una suscripción.',
      'La tienda decide sobre los reembolsos. Un reembolso pone fin a Plus.',
    ],
    'Tu grupo familiar de la tienda': [
      'Si la tienda indica que una compra se puede compartir, cubre también hasta a cinco personas de tu grupo familiar mientras la tienda la comparta con ellas.',
      'Compartir una compra no comparte ninguno de tus datos.',
    ],
    'Cuando Plus termina': [
      'No se borra nada. Puedes seguir editando tres espacios y el resto pasa a solo lectura, los intervalos personalizados siguen la frecuencia estándar más cercana y el Modo vacaciones termina.',
    ],
  },
  Privacy: {
    'Lo que nunca se recoge': [
      'No hay cuenta, ni correo electrónico, contraseña o número de teléfono.',
      'El Modo enfoque es una opción de visualización y su ajuste se queda en tu dispositivo.',
      'No hay anuncios, analíticas ni servicios de terceros.',
    ],
    'Lo que sale de tu dispositivo sin un hogar': [
      'Un identificador de instalación y un secreto aleatorios, enviados al abrir la app por primera vez para obtener un token. El servidor guarda el identificador y un hash del token.',
      'Tu dirección IP, como en cualquier petición. El servidor la mantiene en memoria hasta dos horas para limitar abusos y no la guarda ni la registra.',
    ],
    'Lo que sale de tu dispositivo en un hogar': [
      'El nombre que elijas, cuándo te uniste y el código de invitación que introduzcas.',
      'Los espacios que decidas compartir, con sus tareas, sus riesgos y los pasos que escriban los miembros. Los pasos de seguridad bloqueados nunca se suben.',
      'Las tareas compartidas completadas: quién, qué día y cuándo se anotó.',
      'Las asignaciones: la tarea, quién se lo pidió a quién y la respuesta.',
      'Las sesiones con alguna tarea compartida: inicio y fin, tiempo dedicado, pasos marcados y tareas compartidas hechas.',
      'El primer y el último día de unas vacaciones y su plan para ponerte al día, si indicas que se van todos. Al compartir un espacio, también se comparten las vacaciones anteriores que movieron sus fechas.',
      'De quien administra el hogar, si tiene Plus: sí o no, y nada más sobre la compra.',
      'Con cada uno de estos datos, quién lo cambió por última vez y cuándo.',
    ],
    'Lo que se queda en tu dispositivo': [
      'Los espacios privados y todo su contenido, tu racha, tus ajustes, tus compras y las vacaciones que solo afectaron a espacios privados.',
    ],
    'Quién ve los datos compartidos': [
      'Todos los miembros del hogar y quien gestione el servidor. No hay cifrado de extremo a extremo.',
    ],
    Borrado: [
      'Al borrar un espacio o una tarea, su texto desaparece del tablero. Queda una marca con su identificador, la hora y quién lo borró, y las sesiones pasadas conservan los nombres de sus tareas y espacios.',
      'Al salir de un hogar se elimina tu nombre. Lo que compartiste se queda con los demás miembros.',
      'Cuando sale el último miembro, el servidor borra todo el tablero.',
      'Al restablecer todos los datos en Ajustes, sales del hogar y tu identificador se borra del servidor.',
      'Quien gestiona el servidor conserva las copias de seguridad el tiempo que decida.',
    ],
  },
};
