-- A database made by version 1.0.0, from pg_dump. Its people and numbers are invented. Never regenerate it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.articles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    revision bigint NOT NULL,
    slug text NOT NULL,
    language text NOT NULL,
    kind text NOT NULL,
    topic text NOT NULL,
    "position" integer NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    body_markdown text NOT NULL,
    sources text[] NOT NULL,
    as_of date NOT NULL,
    search_text text NOT NULL,
    published_at timestamp with time zone,
    updated_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.consultation_requests (
    id uuid NOT NULL,
    number integer NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    phone text,
    email text,
    language text NOT NULL,
    case_type text NOT NULL,
    message text NOT NULL,
    consent boolean NOT NULL,
    contact_name text NOT NULL,
    consented_at timestamp with time zone DEFAULT now() NOT NULL,
    status text DEFAULT 'new'::text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    announce_at timestamp with time zone DEFAULT now()
);
ALTER TABLE public.consultation_requests ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.consultation_requests_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.customer_erasures (
    customer_id uuid NOT NULL,
    due_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.editor_sessions (
    token_hash text NOT NULL,
    email text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.email_codes (
    address_hash text NOT NULL,
    purpose text NOT NULL,
    code_hash text NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.grant_rates (
    import_id integer NOT NULL,
    line integer NOT NULL,
    judge text NOT NULL,
    court text NOT NULL,
    country text NOT NULL,
    fiscal_year smallint NOT NULL,
    decisions integer NOT NULL,
    grants integer NOT NULL
);
CREATE TABLE public.loaded_articles (
    name text NOT NULL
);
CREATE TABLE public.profiles (
    user_id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    language text NOT NULL,
    uscis_alerts boolean DEFAULT true NOT NULL,
    plus_until timestamp with time zone,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.push_outbox (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    event_id uuid NOT NULL,
    session_id uuid NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    held_until timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.rate_imports (
    id integer NOT NULL,
    through date NOT NULL,
    first_year smallint NOT NULL,
    last_year smallint NOT NULL,
    names jsonb NOT NULL,
    report jsonb NOT NULL,
    published_at timestamp with time zone
);
ALTER TABLE public.rate_imports ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.rate_imports_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.rate_schedule (
    only_row boolean DEFAULT true NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_versions (
    version text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    push_token text
);
CREATE TABLE public.subscribers (
    user_id uuid NOT NULL,
    ends_at timestamp with time zone,
    answered_at timestamp with time zone,
    due_at timestamp with time zone,
    prompts integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.uscis_cases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    "position" bigint NOT NULL,
    label text NOT NULL,
    receipt_number text NOT NULL,
    alerts_on boolean DEFAULT true NOT NULL,
    check_state text DEFAULT 'pending'::text NOT NULL,
    quiet_until timestamp with time zone,
    form_type text,
    status_title text,
    status_title_es text,
    status_body text,
    status_body_es text,
    status_date date,
    action text,
    history jsonb DEFAULT '[]'::jsonb NOT NULL,
    status_changed_at timestamp with time zone,
    last_checked_at timestamp with time zone,
    unseen_event_id uuid,
    alert_event_id uuid,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE public.uscis_cases ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.uscis_cases_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.uscis_events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    uscis_case_id uuid NOT NULL,
    "position" bigint NOT NULL,
    title text NOT NULL,
    title_es text,
    body text NOT NULL,
    body_es text,
    status_date date,
    seen_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE public.uscis_events ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.uscis_events_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.uscis_quota (
    id integer DEFAULT 1 NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL,
    last_slot timestamp with time zone NOT NULL,
    paused_until timestamp with time zone
);
CREATE TABLE public.uscis_receipts (
    receipt_number text NOT NULL,
    due_at timestamp with time zone DEFAULT now() NOT NULL,
    held_until timestamp with time zone DEFAULT now() NOT NULL,
    claim_id uuid,
    failures integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.uscis_usage (
    user_id uuid NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, 'be1d7c9d45996a5c5a15af07d6304936a9d8115c390b8c217e703b1344090f55', 1799118000970);
INSERT INTO public.articles (id, revision, slug, language, kind, topic, "position", title, summary, body_markdown, sources, as_of, search_text, published_at, updated_at) VALUES
	('4898d9df-c898-47fc-8d09-3fa2e631c4a7', 28524027468, 'fee-increases-2027', 'en', 'news', 'Fees', 1000, 'USCIS announces higher fees', 'The fees created in 2025 rise with inflation for fiscal year 2027.', 'On October 1, 2026, USCIS announced inflation increases for fiscal year 2027. They apply to fees created in 2025, such as the one for a first asylum work permit.

## What you can do

Do not rely on an amount that you heard or paid before. [Look up the current fee](https://www.uscis.gov/g-1055) just before you pay, and read [which fees may apply to you](article:fees).', '{"Federal Register document 2026-20187, known from secondary sources"}', '2026-10-01', 'uscis announces higher fees fees fee-increases-2027', '2027-01-05 03:18:16.443705+00', '2027-01-05 03:18:16.443705+00');
INSERT INTO public.consultation_requests (id, number, user_id, name, phone, email, language, case_type, message, consent, contact_name, consented_at, status, created_at, announce_at) OVERRIDING SYSTEM VALUE VALUES
	('9669592b-d91c-48ee-8fb1-f79d16160b40', 1, '4f76a870-c13f-4da2-9cb8-85c86d48670f', 'Rosa Inventada', '+13055550123', NULL, 'es', 'asylum', 'Necesito ayuda con mi caso.', true, 'Demo Legal Aid', '2027-01-05 03:18:17.381753+00', 'new', '2027-01-05 03:18:17.381753+00', '2027-01-05 03:18:17.381753+00');
INSERT INTO public.loaded_articles (name) VALUES
	('appeal-period-kept.en'),
	('appeal-period-kept.es'),
	('appeals.en'),
	('appeals.es'),
	('asylum-clock.en'),
	('asylum-clock.es'),
	('campos-chaves-v-garland.en'),
	('campos-chaves-v-garland.es'),
	('changing-your-address.en'),
	('changing-your-address.es'),
	('checking-your-hearing.en'),
	('checking-your-hearing.es'),
	('fee-increases-2027.en'),
	('fee-increases-2027.es'),
	('fees.en'),
	('fees.es'),
	('free-help.en'),
	('free-help.es'),
	('ins-v-cardoza-fonseca.en'),
	('ins-v-cardoza-fonseca.es'),
	('kinds-of-hearing.en'),
	('kinds-of-hearing.es'),
	('matter-of-c-a-r-r.en'),
	('matter-of-c-a-r-r.es'),
	('matter-of-lozada.en'),
	('matter-of-lozada.es'),
	('missed-hearing.en'),
	('missed-hearing.es'),
	('niz-chavez-v-garland.en'),
	('niz-chavez-v-garland.es'),
	('one-year-deadline.en'),
	('one-year-deadline.es'),
	('pereira-v-sessions.en'),
	('pereira-v-sessions.es'),
	('unpaid-asylum-fee.en'),
	('unpaid-asylum-fee.es'),
	('urias-orellana-v-bondi.en'),
	('urias-orellana-v-bondi.es'),
	('uscis-holds-set-aside.en'),
	('uscis-holds-set-aside.es'),
	('uscis-statuses.en'),
	('uscis-statuses.es'),
	('wilkinson-v-garland.en'),
	('wilkinson-v-garland.es'),
	('work-permit-extensions-end.en'),
	('work-permit-extensions-end.es');
INSERT INTO public.profiles (user_id, email, language, uscis_alerts, plus_until, created_at) VALUES
	('4f76a870-c13f-4da2-9cb8-85c86d48670f', 'rosa@example.org', 'es', true, NULL, '2027-01-05 03:18:16.814732+00');
INSERT INTO public.push_outbox (id, event_id, session_id, attempts, held_until) VALUES
	('9ea9176d-8bca-4469-b7e3-a9f5945cf29c', 'a4a451e7-2d95-4926-aa3f-b7051afb7ac0', 'c6803e3e-9395-46e7-8cf6-c8f7799d6742', 1, '2027-01-05 03:19:27.48455+00');
INSERT INTO public.rate_limits (key, points, expire) VALUES
	('codes-ip:kNdOhT5PUlhvQybgCVJt8LBZEfMs_ZoQL-NZTHKLmKQ', 1, 1799122696580),
	('codes-address:NUtLNByxs--8dfOQW81cZpX2xgaY9hOQutZPRR0_rxc', 1, 1799122696586),
	('codes:Ra_eH1lyoRkJ33sMo24qaoV9TeaXqp8fvJRrJRgVDdE', 1, 1799122696587),
	('guesses:5nAc09QfZVELHjeV-7XDKZB4TGFF808JMQjbXTsA0YY', 0, 1799205496807),
	('subscription-fetch:a9vz_zARS0PHHWUKsqf8R3g_0UEZ-cq5QzFY60U-TZI', 1, 1799119697309);
INSERT INTO public.sessions (id, user_id, refresh_token_hash, expires_at, push_token) VALUES
	('c6803e3e-9395-46e7-8cf6-c8f7799d6742', '4f76a870-c13f-4da2-9cb8-85c86d48670f', 'GAUOb-xPAhRdHSYUvYD1gxL4DQq_gQDb4a67g7pClyI', '2027-02-04 03:18:16.816407+00', 'sample-phone');
INSERT INTO public.subscribers (user_id, ends_at, answered_at, due_at, prompts) VALUES
	('4f76a870-c13f-4da2-9cb8-85c86d48670f', NULL, '2027-01-05 03:18:17.329+00', NULL, 0);
INSERT INTO public.uscis_cases (id, user_id, "position", label, receipt_number, alerts_on, check_state, quiet_until, form_type, status_title, status_title_es, status_body, status_body_es, status_date, action, history, status_changed_at, last_checked_at, unseen_event_id, alert_event_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	('60b15806-f329-4fdb-af38-16bd27927f7d', '4f76a870-c13f-4da2-9cb8-85c86d48670f', 1, 'Residencia de José', 'LIN9999106498', true, 'found', NULL, 'I-485', 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number LIN9999106498. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo LIN9999106498. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', 'respond', '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 03:18:16.960781+00', '2027-01-05 03:18:16.960781+00', 'a4a451e7-2d95-4926-aa3f-b7051afb7ac0', 'a4a451e7-2d95-4926-aa3f-b7051afb7ac0', '2027-01-05 03:18:16.855064+00'),
	('c609051c-5f05-4d6f-97f7-45910f0c7e91', '4f76a870-c13f-4da2-9cb8-85c86d48670f', 2, 'Un caso protegido', 'SRC9999132694', true, 'notFound', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '[]', NULL, NULL, NULL, NULL, '2027-01-05 03:18:16.928973+00');
INSERT INTO public.uscis_events (id, uscis_case_id, "position", title, title_es, body, body_es, status_date, seen_at) OVERRIDING SYSTEM VALUE VALUES
	('52b89b84-267f-4996-9e29-fbcf1d47ac31', '60b15806-f329-4fdb-af38-16bd27927f7d', 1, 'Biometrics Appointment Was Scheduled', 'Se Programó Una Cita De Datos Biométricos', 'On April 20, 2026, we scheduled a fingerprint appointment for your Form I-485, Receipt Number LIN9999106498. The notice that we mailed gives its day and place. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 20 de abril de 2026, programamos una cita de huellas para su Formulario I-485, Número de Recibo LIN9999106498. El aviso que le enviamos indica el día y el lugar. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-04-20', '2027-01-05 03:18:16.909631+00'),
	('a4a451e7-2d95-4926-aa3f-b7051afb7ac0', '60b15806-f329-4fdb-af38-16bd27927f7d', 2, 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number LIN9999106498. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo LIN9999106498. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', '2027-01-05 03:18:16.960781+00');
INSERT INTO public.uscis_quota (id, day, calls, last_slot, paused_until) VALUES
	(1, '2027-01-05', 4, '2027-01-05 03:18:16.981384+00', NULL);
INSERT INTO public.uscis_receipts (receipt_number, due_at, held_until, claim_id, failures) VALUES
	('LIN9999106498', '2027-01-05 09:18:16.960781+00', '2027-01-05 03:18:16.960781+00', NULL, 0),
	('SRC9999132694', '2027-01-05 09:18:16.984201+00', '2027-01-05 03:18:16.984201+00', NULL, 0);
INSERT INTO public.uscis_usage (user_id, day, calls) VALUES
	('4f76a870-c13f-4da2-9cb8-85c86d48670f', '2027-01-05', 4);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.consultation_requests_number_seq', 1, true);
SELECT pg_catalog.setval('public.rate_imports_id_seq', 1, false);
SELECT pg_catalog.setval('public.uscis_cases_position_seq', 2, true);
SELECT pg_catalog.setval('public.uscis_events_position_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_one_per_language UNIQUE (slug, language);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_revision_unique UNIQUE (revision);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_number_unique UNIQUE (number);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customer_erasures
    ADD CONSTRAINT customer_erasures_pkey PRIMARY KEY (customer_id);
ALTER TABLE ONLY public.editor_sessions
    ADD CONSTRAINT editor_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pk PRIMARY KEY (address_hash, purpose);
ALTER TABLE ONLY public.grant_rates
    ADD CONSTRAINT grant_rates_pk PRIMARY KEY (import_id, line);
ALTER TABLE ONLY public.loaded_articles
    ADD CONSTRAINT loaded_articles_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_email_unique UNIQUE (email);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_imports
    ADD CONSTRAINT rate_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.rate_schedule
    ADD CONSTRAINT rate_schedule_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.rate_versions
    ADD CONSTRAINT rate_versions_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_push_token_unique UNIQUE (push_token);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_refresh_token_hash_unique UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.subscribers
    ADD CONSTRAINT subscribers_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_receipt_user UNIQUE (receipt_number, user_id);
ALTER TABLE ONLY public.uscis_events
    ADD CONSTRAINT uscis_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_quota
    ADD CONSTRAINT uscis_quota_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_receipts
    ADD CONSTRAINT uscis_receipts_pkey PRIMARY KEY (receipt_number);
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_pkey PRIMARY KEY (user_id);
CREATE INDEX consultation_requests_status ON public.consultation_requests USING btree (status, number);
CREATE INDEX consultation_requests_unannounced ON public.consultation_requests USING btree (announce_at) WHERE (announce_at IS NOT NULL);
CREATE INDEX consultation_requests_user ON public.consultation_requests USING btree (user_id);
CREATE INDEX push_outbox_due ON public.push_outbox USING btree (held_until);
CREATE INDEX push_outbox_event ON public.push_outbox USING btree (event_id);
CREATE INDEX push_outbox_session ON public.push_outbox USING btree (session_id);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX subscribers_due ON public.subscribers USING btree (due_at);
CREATE INDEX subscribers_end ON public.subscribers USING btree (ends_at);
CREATE INDEX uscis_cases_user ON public.uscis_cases USING btree (user_id, "position");
CREATE INDEX uscis_events_case ON public.uscis_events USING btree (uscis_case_id, "position");
CREATE INDEX uscis_receipts_due ON public.uscis_receipts USING btree (due_at);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_event_id_uscis_events_id_fk FOREIGN KEY (event_id) REFERENCES public.uscis_events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscribers
    ADD CONSTRAINT subscribers_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_receipt_number_uscis_receipts_receipt_number_fk FOREIGN KEY (receipt_number) REFERENCES public.uscis_receipts(receipt_number);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_events
    ADD CONSTRAINT uscis_events_uscis_case_id_uscis_cases_id_fk FOREIGN KEY (uscis_case_id) REFERENCES public.uscis_cases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
