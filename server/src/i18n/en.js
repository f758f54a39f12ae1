export const en = {
  roles: {
    PM: 'property manager',
    SM: 'service manager',
    RM: 'regional manager',
    Tech: 'tech',
    Vendor: 'vendor',
  },
  trades: {
    cleaning: 'Cleaning',
    carpet: 'Carpet',
    paint: 'Paint',
    pest: 'Pest control',
    hvac: 'HVAC',
    other: 'Other',
  },
  code: {
    subject: 'Your Keyturn code',
    body: 'Enter this code in the app. It works once and expires in {{minuteCount}} minutes.',
    footer: "Didn't ask for a code? You can ignore this e-mail. Never share the code with anyone.",
  },
  invite: {
    subject: 'Join {{workspaceName}} on Keyturn',
    body: '{{inviterName}} invited you to {{workspaceName}} as a {{role}}.',
    about: 'Keyturn keeps the whole team on track from move-out until the unit is ready.',
    action: 'Accept the invite',
    linkHint: 'Open this e-mail on your phone, or paste this link into the Keyturn app:',
    footer:
      "The invite expires in {{dayCount}} days. If you weren't expecting it, you can ignore this e-mail.",
  },
  invitePage: {
    body: "You're invited as a {{role}}. Finish joining in the app.",
    action: 'Open Keyturn',
    linkHint:
      "App didn't open? Install Keyturn on your phone, then tap the button again or paste this link into the app:",
    invite_not_found: {
      title: "This link doesn't work",
      body: 'It may be incomplete, or a newer invite replaced it. Use the link in your latest invite e-mail.',
    },
    invite_expired: {
      title: 'This invite has expired',
      body: 'Ask your property manager to send it again.',
    },
    invite_used: {
      title: 'This invite was already used',
      body: 'Open Keyturn and sign in with the address that was invited.',
    },
    invite_revoked: {
      title: 'This invite was revoked',
      body: 'Ask your property manager for a new one.',
    },
  },
  notification: {
    subjects: {
      turnAssigned: 'Unit {{unit}} is assigned to you',
      turnReady: 'Unit {{unit}} is ready',
      jobAssigned: 'New job in unit {{unit}}',
      vendorStalled: '{{vendorName}} has stalled in unit {{unit}}',
      extensionRequested: 'Extension requested for unit {{unit}}',
      extensionEscalated: 'An extension for unit {{unit}} needs your decision',
      extensionDecided_approved: 'Extension approved for unit {{unit}}',
      extensionDecided_rejected: 'Extension rejected for unit {{unit}}',
      lateInspectionFailed: 'Unit {{unit}} failed an inspection after it was closed',
    },
    bodies: {
      turnAssigned: '{{actorName}} assigned this turn to you. Its punch list is in My Tasks.',
      turnReady: '{{actorName}} marked this unit ready.',
      jobAssigned: '{{actorName}} assigned this job to you. Update its status in Keyturn.',
      vendorStalled_statusUnchanged:
        "The job's status hasn't changed for 2 days. Check in with the vendor.",
      vendorStalled_missedDate:
        "The scheduled date has passed and the job isn't completed. Check in with the vendor.",
      extensionRequested: '{{actorName}} asked for more time. Open Keyturn to decide.',
      extensionEscalated: '{{actorName}} escalated this request. Open Keyturn to decide.',
      extensionDecided_approved: '{{actorName}} approved the request. The ready date has moved.',
      extensionDecided_rejected:
        '{{actorName}} rejected the request. The ready date stays the same.',
      lateInspectionFailed:
        "{{actorName}}'s inspection arrived after the turn was closed. Open Keyturn to see what failed.",
    },
    facts: {
      propertyName: 'Property',
      unit: 'Unit',
      trade: 'Trade',
      readyDate: 'Ready date',
      scheduledDate: 'Scheduled',
      proposedDate: 'Proposed date',
      reason: 'Reason',
      note: 'Note',
      failCount: 'Failed items',
    },
    footer: 'You get this e-mail as a member of {{workspaceName}} on Keyturn.',
  },
};
