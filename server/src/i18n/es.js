export const es = {
  roles: {
    PM: 'gerente de propiedad',
    SM: 'jefe de mantenimiento',
    RM: 'gerente regional',
    Tech: 'técnico',
    Vendor: 'proveedor',
  },
  trades: {
    cleaning: 'Limpieza',
    carpet: 'Alfombra',
    paint: 'Pintura',
    pest: 'Plagas',
    hvac: 'Climatización',
    other: 'Otro',
  },
  code: {
    subject: 'Tu código de Keyturn',
    body: 'Escribe este código en la app. Funciona una sola vez y vence en {{minuteCount}} minutos.',
    footer: '¿No pediste un código? Puedes ignorar este correo. No compartas el código con nadie.',
  },
  invite: {
    subject: 'Únete a {{workspaceName}} en Keyturn',
    body: '{{inviterName}} te invitó a {{workspaceName}} como {{role}}.',
    about: 'Keyturn coordina a todo el equipo desde la salida hasta que la unidad está lista.',
    action: 'Aceptar la invitación',
    linkHint: 'Abre este correo en tu teléfono o pega este enlace en la app de Keyturn:',
    footer:
      'La invitación vence en {{dayCount}} días. Si no la esperabas, puedes ignorar este correo.',
  },
  invitePage: {
    body: 'Te invitaron como {{role}}. Termina de unirte en la app.',
    action: 'Abrir Keyturn',
    linkHint:
      '¿No se abrió la app? Instala Keyturn en tu teléfono y vuelve a tocar el botón, o pega este enlace en la app:',
    invite_not_found: {
      title: 'Este enlace no funciona',
      body: 'Puede estar incompleto, o una invitación más reciente lo reemplazó. Usa el enlace de tu último correo de invitación.',
    },
    invite_expired: {
      title: 'Esta invitación venció',
      body: 'Pide a tu gerente de propiedad que la envíe de nuevo.',
    },
    invite_used: {
      title: 'Esta invitación ya se usó',
      body: 'Abre Keyturn e inicia sesión con el correo que recibió la invitación.',
    },
    invite_revoked: {
      title: 'Esta invitación se retiró',
      body: 'Pide una nueva a tu gerente de propiedad.',
    },
  },
  notification: {
    subjects: {
      turnAssigned: 'Te asignaron la unidad {{unit}}',
      turnReady: 'La unidad {{unit}} está lista',
      jobAssigned: 'Nuevo trabajo en la unidad {{unit}}',
      vendorStalled: '{{vendorName}} no avanza en la unidad {{unit}}',
      extensionRequested: 'Prórroga solicitada para la unidad {{unit}}',
      extensionEscalated: 'Una prórroga de la unidad {{unit}} espera tu decisión',
      extensionDecided_approved: 'Prórroga aprobada para la unidad {{unit}}',
      extensionDecided_rejected: 'Prórroga rechazada para la unidad {{unit}}',
      lateInspectionFailed: 'La unidad {{unit}} no pasó una inspección después del cierre',
    },
    bodies: {
      turnAssigned: '{{actorName}} te asignó esta preparación. Encontrarás su lista en Mis tareas.',
      turnReady: '{{actorName}} marcó esta unidad como lista.',
      jobAssigned: '{{actorName}} te asignó este trabajo. Actualiza su estado en Keyturn.',
      vendorStalled_statusUnchanged:
        'El estado del trabajo no ha cambiado en 2 días. Comunícate con el proveedor.',
      vendorStalled_missedDate:
        'La fecha programada ya pasó y el trabajo no está terminado. Comunícate con el proveedor.',
      extensionRequested: '{{actorName}} pidió más tiempo. Abre Keyturn para decidir.',
      extensionEscalated: '{{actorName}} escaló esta solicitud. Abre Keyturn para decidir.',
      extensionDecided_approved: '{{actorName}} aprobó la solicitud. La fecha de entrega cambió.',
      extensionDecided_rejected:
        '{{actorName}} rechazó la solicitud. La fecha de entrega no cambia.',
      lateInspectionFailed:
        'La inspección de {{actorName}} llegó después de cerrar la preparación. Abre Keyturn para ver qué falló.',
    },
    facts: {
      propertyName: 'Propiedad',
      unit: 'Unidad',
      trade: 'Oficio',
      readyDate: 'Fecha de entrega',
      scheduledDate: 'Programado',
      proposedDate: 'Fecha propuesta',
      reason: 'Motivo',
      note: 'Nota',
      failCount: 'Puntos con falla',
    },
    footer: 'Recibes este correo por ser parte de {{workspaceName}} en Keyturn.',
  },
};
