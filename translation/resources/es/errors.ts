import type {errors as english} from '../en/errors';

export const errors: typeof english = {
  malformed_request:
    'El servidor no pudo leer el envío. Actualiza la aplicación e inténtalo de nuevo.',
  unauthenticated: 'Se cerró tu sesión. Inicia sesión de nuevo para continuar.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  scientist_required:
    'Solo el personal científico validado puede enviar excavaciones. Esta se queda en tu teléfono y se enviará si recuperas ese acceso.',
  admin_required: 'Solo la administración del proyecto puede hacerlo.',
  not_found: 'El servidor no lo encontró. Sincroniza e inténtalo de nuevo.',
  request_timeout:
    'La conexión es demasiado lenta. Inténtalo donde haya mejor señal.',
  email_taken:
    'Ya existe una cuenta con este correo. Inicia sesión o restablece tu contraseña.',
  revision_conflict:
    'Esta observación se cambió en otro teléfono. Sincroniza de nuevo para combinar los cambios.',
  request_exists: 'Ya solicitaste el acceso científico.',
  request_decided: 'Otra persona ya respondió a esta solicitud.',
  observation_deleted: 'Esta observación se eliminó en otro teléfono.',
  body_too_large:
    'Es demasiado largo para el servidor. Acorta el texto e inténtalo de nuevo.',
  photo_too_large:
    'Una foto es demasiado grande para el servidor. Quítala para terminar el envío.',
  quota_exceeded:
    'El espacio de tu cuenta está lleno. Quita algunas fotos o contacta con el proyecto.',
  unsupported_media_type:
    'El servidor no acepta este formato. Actualiza la aplicación e inténtalo de nuevo.',
  validation_failed:
    'El servidor rechazó uno de los valores. Revísalos e inténtalo de nuevo.',
  plaintext_coordinates:
    'El texto contiene coordenadas, que no se cifrarían. Edítalo para quitarlas.',
  observed_in_future:
    'La fecha es futura. Revisa el reloj del teléfono y corrige la fecha.',
  invalid_photo:
    'El servidor no pudo leer una foto. Quítala para terminar el envío.',
  photo_not_listed: 'Se quitó una foto en otro teléfono. Sincroniza de nuevo.',
  invalid_reset_code:
    'El código es incorrecto o caducó. Revísalo o pide uno nuevo.',
  rate_limited: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
  internal_error: 'El servidor tiene un problema. Inténtalo más tarde.',
  unavailable: 'El servidor no está disponible ahora. Inténtalo más tarde.',
  network_unreachable:
    'No se pudo conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  unexpected_response:
    'La respuesta no vino del servidor de Honulog. En un wifi público, abre primero el navegador y accede a la red.',
  storage_failed:
    'No se pudo guardar en tu teléfono. Libera espacio e inténtalo de nuevo.',
  photo_missing:
    'Una foto ya no está en este teléfono. Quítala para terminar el envío.',
  too_many_photos:
    'Con las de tu otro teléfono, hay demasiadas fotos. Edita la observación y quita algunas.',
  unexpected_error: 'Algo salió mal. Inténtalo de nuevo.',
};
