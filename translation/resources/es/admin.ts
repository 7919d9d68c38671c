import type {admin as english} from '../en/admin';

export const admin: typeof english = {
  title: 'Solicitudes de acceso científico',
  loading: 'Cargando solicitudes…',
  approve: 'Aprobar',
  reject: 'Rechazar',
  approved: 'Aprobada. {{email}} recibirá un correo.',
  rejected: 'Rechazada. {{email}} recibirá un correo.',
  empty: {
    title: 'No hay solicitudes pendientes',
    message: 'Aquí aparecen las personas que piden acceso científico.',
  },
  refresh: 'Actualizar',
};
