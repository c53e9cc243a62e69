-- Written by `npm run fixture`. All data is fictional.

CREATE FUNCTION public.read_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      -- The lock makes a review and the hiding of its author take turns.
      select hidden into new.author_hidden from users where id = new.user_id for share;
      return new;
    end $$;
CREATE FUNCTION public.read_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      select starts_at into new.event_starts_at from events where id = new.event_id;
      return new;
    end $$;
CREATE FUNCTION public.relist_business() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      begin
        update listings l
          set search_text = (select search_text from listable_events e where e.id = l.id)
          where l.business_id = new.id;
        return null;
      end $$;
CREATE FUNCTION public.relist_event() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      begin
        perform from businesses where id = new.business_id for key share;
        delete from listings where id = old.id;
        insert into listings select * from listable_events where id = new.id;
        return null;
      end $$;
CREATE FUNCTION public.search_form(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(NORMALIZE(regexp_replace(NORMALIZE($1, NFKD), '[\u0300-\u036f \t\r\n]'::text, ''::text, 'g'::text), NFC), 'ςABCDEFGHIJKLMNOPQRSTUVWXYZÆØÐÞŒŁĐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'::text, 'σabcdefghijklmnopqrstuvwxyzæøðþœłđαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'::text);
CREATE FUNCTION public.spread_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update reviews set author_hidden = new.hidden where user_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.spread_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update applications set event_starts_at = new.starts_at where event_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.tally_reviews() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    declare
      direction integer := tg_argv[0];
    begin
      update businesses b
      set rating_sum = b.rating_sum + direction * t.rating_sum,
        review_count = b.review_count + direction * t.review_count
      from (
        select business_id, sum(rating) as rating_sum, count(*) as review_count
        from changed where visible group by business_id
      ) t
      where b.id = t.business_id;
      return null;
    end $$;
CREATE TABLE public.application_steps (
    application_id uuid NOT NULL,
    seq bigint NOT NULL,
    kind text NOT NULL,
    actor_id uuid,
    amount_krw integer,
    at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.application_steps ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.application_steps_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.applications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    event_id uuid NOT NULL,
    event_starts_at timestamp(3) with time zone NOT NULL,
    user_id uuid NOT NULL,
    message text,
    status text NOT NULL,
    end_reason text,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    conditions text NOT NULL,
    full_refund_offered boolean DEFAULT false NOT NULL,
    check_in_code text NOT NULL,
    checked_in_at timestamp(3) with time zone,
    review_since timestamp(3) with time zone,
    ended_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    checked_in_by uuid,
    check_in_scan_id uuid,
    CONSTRAINT applications_check_in_code_check CHECK ((check_in_code ~ '^[0-9a-f]{32}$'::text)),
    CONSTRAINT applications_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT applications_status_check CHECK ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text, 'rejected'::text, 'cancelled'::text, 'refunded'::text])))
);
ALTER TABLE public.applications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.applications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.audit_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    operator_id uuid,
    action text NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    details jsonb DEFAULT '{}'::jsonb NOT NULL,
    submission text,
    at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
CREATE TABLE public.banners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    title text NOT NULL,
    subtitle text,
    title_en text,
    subtitle_en text,
    photo_id uuid,
    target jsonb NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    "position" integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT banners_check CHECK ((ends_at > starts_at))
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocked_id <> blocker_id))
);
CREATE TABLE public.businesses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    region text NOT NULL,
    legal_name text,
    representative text,
    registration_number text,
    mail_order_number text,
    address text,
    phone text,
    email text,
    logo_photo_id uuid,
    rating_sum integer DEFAULT 0 NOT NULL,
    review_count integer DEFAULT 0 NOT NULL,
    rating_avg double precision GENERATED ALWAYS AS (COALESCE(round(((rating_sum)::numeric / (NULLIF(review_count, 0))::numeric), 2), (0)::numeric)) STORED,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    type text NOT NULL,
    region text NOT NULL,
    district text NOT NULL,
    venue_name text NOT NULL,
    venue_area text NOT NULL,
    address text,
    approx_lat double precision NOT NULL,
    approx_lng double precision NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    apply_until timestamp(3) with time zone NOT NULL,
    answer_by timestamp(3) with time zone NOT NULL,
    conditions text NOT NULL,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    capacity integer NOT NULL,
    approved_count integer DEFAULT 0 NOT NULL,
    female_capacity integer,
    female_approved integer DEFAULT 0 NOT NULL,
    female_fee_krw integer,
    female_born_from integer,
    female_born_to integer,
    male_capacity integer,
    male_approved integer DEFAULT 0 NOT NULL,
    male_fee_krw integer,
    male_born_from integer,
    male_born_to integer,
    photo_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    status text NOT NULL,
    cancel_reason text,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    terms_version integer DEFAULT 1 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT events_capacity_check CHECK ((capacity > 0)),
    CONSTRAINT events_check CHECK ((ends_at > starts_at)),
    CONSTRAINT events_check1 CHECK ((apply_until <= ends_at)),
    CONSTRAINT events_check2 CHECK ((answer_by <= ends_at)),
    CONSTRAINT events_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT events_female_fee_krw_check CHECK ((female_fee_krw >= 0)),
    CONSTRAINT events_male_fee_krw_check CHECK ((male_fee_krw >= 0)),
    CONSTRAINT events_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'open'::text, 'closed'::text, 'cancelled'::text, 'finished'::text]))),
    CONSTRAINT events_type_check CHECK ((type = ANY (ARRAY['solo_party'::text, 'rotation_date'::text, 'solo_bar'::text, 'guesthouse'::text]))),
    CONSTRAINT gender_seats_add_up CHECK (((num_nulls(female_capacity, male_capacity) <> 1) AND ((female_capacity + male_capacity) = capacity))),
    CONSTRAINT never_oversold CHECK (((approved_count = (female_approved + male_approved)) AND (approved_count <= capacity) AND ((female_approved >= 0) AND (female_approved <= COALESCE(female_capacity, capacity))) AND ((male_approved >= 0) AND (male_approved <= COALESCE(male_capacity, capacity)))))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject text,
    nickname text,
    birth_date date,
    birth_year integer GENERATED ALWAYS AS (EXTRACT(year FROM birth_date)) STORED,
    gender text,
    business_id uuid,
    hidden boolean DEFAULT false NOT NULL,
    terms_accepted_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    suspended_at timestamp(3) with time zone,
    deleted_at timestamp(3) with time zone,
    CONSTRAINT profile_until_deleted CHECK ((num_nulls(auth_subject, nickname, birth_date, gender) =
CASE
    WHEN (deleted_at IS NULL) THEN 0
    ELSE 4
END)),
    CONSTRAINT users_gender_check CHECK ((gender = ANY (ARRAY['female'::text, 'male'::text])))
);
CREATE VIEW public.chat_members AS
 SELECT e.id AS room_id,
    u.id AS user_id,
    true AS is_staff,
    e.created_at AS joined_at,
    e.starts_at
   FROM (public.events e
     JOIN public.users u ON ((u.business_id = e.business_id)))
  WHERE ((e.status <> 'draft'::text) AND (u.deleted_at IS NULL))
UNION ALL
 SELECT e.id AS room_id,
    u.id AS user_id,
    false AS is_staff,
    a.created_at AS joined_at,
    a.event_starts_at AS starts_at
   FROM ((public.applications a
     JOIN public.events e ON ((e.id = a.event_id)))
     JOIN public.users u ON ((u.id = a.user_id)))
  WHERE ((a.status = 'approved'::text) AND (e.status <> 'cancelled'::text) AND (u.deleted_at IS NULL) AND (u.business_id IS DISTINCT FROM e.business_id));
CREATE TABLE public.chat_reads (
    user_id uuid NOT NULL,
    room_id uuid NOT NULL,
    read_seq integer NOT NULL
);
CREATE TABLE public.chat_rooms (
    id uuid NOT NULL,
    last_seq integer NOT NULL,
    revision integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.door_log (
    id bigint NOT NULL,
    event_id uuid NOT NULL,
    application_id uuid,
    staff_id uuid NOT NULL,
    result text NOT NULL,
    method text NOT NULL,
    offline boolean DEFAULT false NOT NULL,
    scan_id uuid,
    happened_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT door_log_method_check CHECK ((method = ANY (ARRAY['qr'::text, 'code'::text, 'list'::text])))
);
ALTER TABLE public.door_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.door_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    outcome jsonb,
    named_ids jsonb GENERATED ALWAYS AS (NULLIF(jsonb_path_query_array(outcome, 'strict $.**?(exists (@."nickname")).*?(@ like_regex "^[0-9a-f-]{36}$")'::jsonpath), '[]'::jsonb)) STORED,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE VIEW public.listable_events AS
 SELECT e.starts_at,
        CASE
            WHEN (e.answer_by < e.starts_at) THEN LEAST(e.apply_until, e.answer_by)
            ELSE e.apply_until
        END AS closes_at,
    e.approx_lat AS lat,
    e.approx_lng AS lng,
    e.id,
    e.business_id,
    ((e.starts_at AT TIME ZONE '09:00:00'::interval))::date AS day,
    (((floor((e.approx_lat * (20)::double precision)) * (10000)::double precision) + floor((e.approx_lng * (20)::double precision))))::integer AS cell,
    (((floor((e.approx_lat * (4)::double precision)) * (10000)::double precision) + floor((e.approx_lng * (4)::double precision))))::integer AS wide_cell,
    COALESCE(e.female_born_from, 0) AS female_born_from,
    COALESCE(e.female_born_to, 9999) AS female_born_to,
    COALESCE(e.male_born_from, 0) AS male_born_from,
    COALESCE(e.male_born_to, 9999) AS male_born_to,
    ((e.approved_count < e.capacity) AND (e.female_approved < COALESCE(e.female_capacity, e.capacity))) AS female_seat,
    ((e.approved_count < e.capacity) AND (e.male_approved < COALESCE(e.male_capacity, e.capacity))) AS male_seat,
    (COALESCE(e.female_fee_krw, e.fee_krw) = 0) AS female_free,
    (COALESCE(e.male_fee_krw, e.fee_krw) = 0) AS male_free,
    (e.type COLLATE "C") AS type,
    (e.region COLLATE "C") AS region,
    (e.district COLLATE "C") AS district,
    (concat_ws(' '::text, public.search_form(e.title), public.search_form(b.name), public.search_form(e.venue_name), public.search_form(e.venue_area)) COLLATE "C") AS search_text
   FROM (public.events e
     JOIN public.businesses b ON ((b.id = e.business_id)))
  WHERE ((e.status = 'open'::text) AND (NOT e.hidden));
CREATE TABLE public.listings (
    starts_at timestamp(3) with time zone,
    closes_at timestamp(3) with time zone,
    lat double precision,
    lng double precision,
    id uuid NOT NULL,
    business_id uuid,
    day date,
    cell integer,
    wide_cell integer,
    female_born_from integer,
    female_born_to integer,
    male_born_from integer,
    male_born_to integer,
    female_seat boolean,
    male_seat boolean,
    female_free boolean,
    male_free boolean,
    type text COLLATE pg_catalog."C",
    region text COLLATE pg_catalog."C",
    district text COLLATE pg_catalog."C",
    search_text text COLLATE pg_catalog."C"
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    room_id uuid NOT NULL,
    seq integer NOT NULL,
    sender_id uuid NOT NULL,
    from_staff boolean NOT NULL,
    client_id text NOT NULL,
    text text NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.meta (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    target_id uuid NOT NULL,
    actor_id uuid,
    data jsonb NOT NULL,
    from_seq integer,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.operator_sessions (
    token_hash text NOT NULL,
    operator_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    notice jsonb
);
CREATE TABLE public.operators (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    password_hash text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    application_id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    status text NOT NULL,
    method_token text,
    method text,
    provider_ref text,
    failure_reason text,
    refunded_krw integer DEFAULT 0 NOT NULL,
    refund_owed_krw integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    CONSTRAINT never_over_refunded CHECK (((refunded_krw + refund_owed_krw) <=
CASE
    WHEN (status = ANY (ARRAY['authorized'::text, 'failed'::text])) THEN 0
    ELSE amount_krw
END)),
    CONSTRAINT payments_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT payments_refund_owed_krw_check CHECK ((refund_owed_krw >= 0)),
    CONSTRAINT payments_refunded_krw_check CHECK ((refunded_krw >= 0)),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['authorized'::text, 'captured'::text, 'failed'::text, 'refunded'::text, 'partially_refunded'::text])))
);
ALTER TABLE public.payments ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.photos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid,
    check_at timestamp(3) with time zone NOT NULL,
    seen_in_use boolean DEFAULT false NOT NULL,
    list_image bytea NOT NULL,
    full_image bytea NOT NULL
);
ALTER TABLE ONLY public.photos ALTER COLUMN list_image SET STORAGE EXTERNAL;
ALTER TABLE ONLY public.photos ALTER COLUMN full_image SET STORAGE EXTERNAL;
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    rotated_at timestamp(3) with time zone
);
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    payment_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    reason text NOT NULL,
    status text DEFAULT 'owed'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    last_failure text,
    CONSTRAINT refunds_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['owed'::text, 'paid'::text])))
);
ALTER TABLE public.refunds ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.refunds_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    author_id uuid,
    snapshot jsonb DEFAULT '{}'::jsonb NOT NULL,
    counts_towards_hiding boolean DEFAULT true NOT NULL,
    reason text NOT NULL,
    detail text,
    status text DEFAULT 'open'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    CONSTRAINT reports_reason_check CHECK ((reason = ANY (ARRAY['abuse'::text, 'sexual'::text, 'spam'::text, 'fraud'::text, 'other'::text]))),
    CONSTRAINT reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'actioned'::text, 'dismissed'::text]))),
    CONSTRAINT reports_target_type_check CHECK ((target_type = ANY (ARRAY['user'::text, 'message'::text, 'review'::text, 'event'::text])))
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    application_id uuid NOT NULL,
    event_id uuid NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    rating integer NOT NULL,
    text text NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    author_hidden boolean DEFAULT false NOT NULL,
    visible boolean GENERATED ALWAYS AS (((NOT hidden) AND (NOT author_hidden))) STORED,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT reviews_rating_check CHECK (((rating >= 1) AND (rating <= 5)))
);
CREATE TABLE public.seat_alerts (
    event_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.sent_reminders (
    application_id uuid NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    hours_before integer NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.staff_invites (
    code_hash text NOT NULL,
    business_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    used_by uuid
);
CREATE TABLE public.suspended_subjects (
    subject_hash text NOT NULL,
    user_id uuid NOT NULL
);
CREATE VIEW public.viewers AS
 SELECT s.id AS session_id,
    u.id,
    u.nickname,
    u.gender,
    u.birth_year,
    u.business_id
   FROM (public.sessions s
     JOIN public.users u ON ((u.id = s.user_id)))
  WHERE ((u.suspended_at IS NULL) AND (u.deleted_at IS NULL));
INSERT INTO public.application_steps OVERRIDING SYSTEM VALUE VALUES
	('96b3dc76-414a-4056-bf6e-d7dd3fe75479', 1, 'applied', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', NULL, '2027-03-01 03:00:00+00'),
	('96b3dc76-414a-4056-bf6e-d7dd3fe75479', 2, 'approved', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', NULL, '2027-03-01 03:00:00+00'),
	('0f683209-9582-481e-9f45-aa92e4cbe671', 3, 'applied', '65eda813-9965-43e6-b081-276671c5aa45', NULL, '2027-03-01 03:00:00+00'),
	('0f683209-9582-481e-9f45-aa92e4cbe671', 4, 'approved', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', NULL, '2027-03-01 03:00:00+00'),
	('0e7c922c-7331-4268-8f00-85548d846fae', 5, 'applied', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', NULL, '2027-03-01 07:00:00+00'),
	('0e7c922c-7331-4268-8f00-85548d846fae', 6, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('0e7c922c-7331-4268-8f00-85548d846fae', 7, 'approved', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', NULL, '2027-03-01 07:00:00+00'),
	('0e7c922c-7331-4268-8f00-85548d846fae', 8, 'refund_started', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 5000, '2027-03-01 07:00:00+00'),
	('0e7c922c-7331-4268-8f00-85548d846fae', 9, 'partly_refunded', NULL, 5000, '2027-03-01 07:00:00+00'),
	('155de34d-060d-44b1-9221-a764cd15cce8', 10, 'applied', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309', NULL, '2027-03-01 07:00:00+00'),
	('155de34d-060d-44b1-9221-a764cd15cce8', 11, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('155de34d-060d-44b1-9221-a764cd15cce8', 12, 'declined', '9831eed3-784f-471f-a36c-73d21c02eb09', 30000, '2027-03-01 07:00:00+00'),
	('155de34d-060d-44b1-9221-a764cd15cce8', 13, 'refund_started', '9831eed3-784f-471f-a36c-73d21c02eb09', 30000, '2027-03-01 07:00:00+00');
INSERT INTO public.applications OVERRIDING SYSTEM VALUE VALUES
	('96b3dc76-414a-4056-bf6e-d7dd3fe75479', 1, '2dbd564a-0858-497c-bfcf-aff89f8248dd', '2027-03-01 04:00:00+00', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '04e2282560221ef5fed12fc4c05e5766', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', NULL),
	('0f683209-9582-481e-9f45-aa92e4cbe671', 2, '2dbd564a-0858-497c-bfcf-aff89f8248dd', '2027-03-01 04:00:00+00', '65eda813-9965-43e6-b081-276671c5aa45', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, 'd4b46154631573312b5282099d89661c', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', NULL),
	('0e7c922c-7331-4268-8f00-85548d846fae', 3, '83a25018-ed3b-452b-af45-7fc50a10a55b', '2027-03-05 11:00:00+00', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', NULL, 'approved', NULL, 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '6c9be3e93fa18d27be411c91473cd841', NULL, '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00', NULL, NULL),
	('155de34d-060d-44b1-9221-a764cd15cce8', 4, '15a88b7d-568e-4f32-9285-8fd2ad785a30', '2027-03-05 11:00:00+00', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309', NULL, 'rejected', 'declined', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '4fb7f7a1ee2f215fa2e51b652025d27d', NULL, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL);
INSERT INTO public.blocks VALUES
	('5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', '65eda813-9965-43e6-b081-276671c5aa45', '2027-03-01 07:00:00+00');
INSERT INTO public.businesses VALUES
	('a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 8, 2, DEFAULT, '2027-03-01 03:00:00+00'),
	('8aa02ce4-4413-44f6-9678-87320ad76397', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, 0, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.chat_reads VALUES
	('5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', '83a25018-ed3b-452b-af45-7fc50a10a55b', 1);
INSERT INTO public.chat_rooms VALUES
	('83a25018-ed3b-452b-af45-7fc50a10a55b', 1, 0);
INSERT INTO public.door_log OVERRIDING SYSTEM VALUE VALUES
	(1, '2dbd564a-0858-497c-bfcf-aff89f8248dd', '96b3dc76-414a-4056-bf6e-d7dd3fe75479', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00'),
	(2, '2dbd564a-0858-497c-bfcf-aff89f8248dd', '0f683209-9582-481e-9f45-aa92e4cbe671', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00');
INSERT INTO public.events VALUES
	('2dbd564a-0858-497c-bfcf-aff89f8248dd', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-01 04:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 04:00:00+00', '2027-03-01 04:00:00+00', '신분증을 가져오세요', 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 20, 2, NULL, 2, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 03:00:00+00'),
	('83a25018-ed3b-452b-af45-7fc50a10a55b', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 1, 1, NULL, 1, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{198bf301-f499-4af4-9021-1df6b6ea64f7}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00'),
	('15a88b7d-568e-4f32-9285-8fd2ad785a30', '8aa02ce4-4413-44f6-9678-87320ad76397', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 20, 0, NULL, 0, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'f80d00e6-0f37-41ee-9f48-27bdd2886204', 'waAyHnTZ8xYICn7lLdaT-6rF6JGzP4rrMtt2ct-NgHM', '{"answer": {"id": "ce72c8cc-7428-4bdf-aed3-fd9dd098f470", "method": "card", "paidAt": "2027-03-01T07:00:00.000Z", "status": "partially_refunded", "eventId": "83a25018-ed3b-452b-af45-7fc50a10a55b", "refunds": [{"id": "73718577-79e2-4aa6-b21a-227b1ea2d9a4", "paidAt": "2027-03-01T07:00:00.000Z", "reason": "host_partial", "status": "paid", "amountKrw": 5000, "createdAt": "2027-03-01T07:00:00.000Z"}], "amountKrw": 30000, "createdAt": "2027-03-01T07:00:00.000Z", "eventTitle": "금요일 밤 솔로 파티", "providerRef": "sandbox_8e8348e203c54f80", "refundedKrw": 5000, "businessName": "달빛살롱", "applicationId": "0e7c922c-7331-4268-8f00-85548d846fae", "failureReason": null, "refundOwedKrw": 0}}', DEFAULT, '2027-01-06 10:07:39.395+00');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-06T10:07:36.576Z'),
	('002-events', '2027-01-06T10:07:36.617Z'),
	('003-applications', '2027-01-06T10:07:36.636Z'),
	('004-safety', '2027-01-06T10:07:36.653Z'),
	('005-notifications', '2027-01-06T10:07:36.666Z'),
	('006-payments', '2027-01-06T10:07:36.683Z'),
	('007-checkins', '2027-01-06T10:07:36.687Z'),
	('008-chat', '2027-01-06T10:07:36.697Z'),
	('009-reviews', '2027-01-06T10:07:36.706Z'),
	('010-photos-and-banners', '2027-01-06T10:07:36.717Z'),
	('011-office', '2027-01-06T10:07:36.729Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.listings VALUES
	('2027-03-01 04:00:00+00', '2027-03-01 04:00:00+00', 37.5, 127.04, '2dbd564a-0858-497c-bfcf-aff89f8248dd', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '2027-03-01', 7502540, 1500508, 0, 9999, 0, 9999, true, true, true, true, 'solo_party', 'seoul', 'seoul-gangnam', '금요일밤솔로파티 달빛살롱 라운지달빛 역삼동'),
	('2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', 37.5, 127.04, '83a25018-ed3b-452b-af45-7fc50a10a55b', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '2027-03-05', 7502540, 1500508, 0, 9999, 0, 9999, false, false, false, false, 'solo_party', 'seoul', 'seoul-gangnam', '금요일밤솔로파티 달빛살롱 라운지달빛 역삼동'),
	('2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', 37.5, 127.04, '15a88b7d-568e-4f32-9285-8fd2ad785a30', '8aa02ce4-4413-44f6-9678-87320ad76397', '2027-03-05', 7502540, 1500508, 0, 9999, 0, 9999, true, true, false, false, 'solo_party', 'seoul', 'seoul-gangnam', '금요일밤솔로파티 달빛살롱 라운지달빛 역삼동');
INSERT INTO public.messages VALUES
	('efc0164d-836c-450b-9568-342d7ac2b556', '83a25018-ed3b-452b-af45-7fc50a10a55b', 1, '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', true, '110e78fa-faf2-4207-827c-701c5d10d8b2', '어서 오세요', false, false, '2027-03-01 07:00:00+00');
INSERT INTO public.meta VALUES
	('mode', 'production');
INSERT INTO public.notifications VALUES
	('6d2433c6-e5bb-4b52-9cd8-b87bd862c5e1', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'new_application', '2dbd564a-0858-497c-bfcf-aff89f8248dd', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', '{"eventId": "2dbd564a-0858-497c-bfcf-aff89f8248dd", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('a65232f9-9879-4312-8eec-660e93f8393b', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'approved', '96b3dc76-414a-4056-bf6e-d7dd3fe75479', NULL, '{"eventId": "2dbd564a-0858-497c-bfcf-aff89f8248dd", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('eb72f260-04f3-44c0-b110-02c6807ac909', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'new_application', '2dbd564a-0858-497c-bfcf-aff89f8248dd', '65eda813-9965-43e6-b081-276671c5aa45', '{"eventId": "2dbd564a-0858-497c-bfcf-aff89f8248dd", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('34318f51-8715-479e-8f53-cc79b32ad7af', '65eda813-9965-43e6-b081-276671c5aa45', 'approved', '0f683209-9582-481e-9f45-aa92e4cbe671', NULL, '{"eventId": "2dbd564a-0858-497c-bfcf-aff89f8248dd", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('60ae4e90-5aab-4b6d-939e-485ec39623b5', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', 'new_application', '83a25018-ed3b-452b-af45-7fc50a10a55b', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', '{"eventId": "83a25018-ed3b-452b-af45-7fc50a10a55b", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('e5ca8366-e727-4a6a-8461-66c2539de3de', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'approved', '0e7c922c-7331-4268-8f00-85548d846fae', NULL, '{"eventId": "83a25018-ed3b-452b-af45-7fc50a10a55b", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('6b01340a-f5c9-49b0-aaeb-e40bfeb6231b', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'refund', '0e7c922c-7331-4268-8f00-85548d846fae', NULL, '{"eventId": "83a25018-ed3b-452b-af45-7fc50a10a55b", "amountKrw": 5000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('f54fcba8-677d-4a73-bf12-babb342161b3', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'message', '83a25018-ed3b-452b-af45-7fc50a10a55b', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54', '{"eventId": "83a25018-ed3b-452b-af45-7fc50a10a55b", "eventTitle": "금요일 밤 솔로 파티"}', 1, true, '2027-03-01 07:00:00+00'),
	('ff05ab48-bf91-4074-be7b-fa6cf0db20ad', '9831eed3-784f-471f-a36c-73d21c02eb09', 'new_application', '15a88b7d-568e-4f32-9285-8fd2ad785a30', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309', '{"eventId": "15a88b7d-568e-4f32-9285-8fd2ad785a30", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('028fe0ca-5c6d-4327-909a-a30b5d1873ee', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309', 'rejected', '155de34d-060d-44b1-9221-a764cd15cce8', NULL, '{"reason": "declined", "eventId": "15a88b7d-568e-4f32-9285-8fd2ad785a30", "amountKrw": 30000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00');
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('ce72c8cc-7428-4bdf-aed3-fd9dd098f470', 1, '0e7c922c-7331-4268-8f00-85548d846fae', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 30000, 'partially_refunded', NULL, 'card', 'sandbox_8e8348e203c54f80', NULL, 5000, 0, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:07:39.273395+00', 0),
	('25070b39-8a32-4083-ad47-6d9f010c4388', 2, '155de34d-060d-44b1-9221-a764cd15cce8', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309', 30000, 'captured', NULL, 'card', 'sandbox_9830ec5bb3f74104', NULL, 0, 30000, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:07:39.879826+00', 0);
INSERT INTO public.photos VALUES
	('198bf301-f499-4af4-9021-1df6b6ea64f7', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '2027-03-03 07:00:00+00', false, '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000', '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000');
INSERT INTO public.refresh_tokens VALUES
	('rUkDJD04pTfOqfTAZa3jNHmELcbml2u6YpVT0HoU1So', '9ef5693e-fc87-4eab-a221-13fab8410654', '2027-03-07 10:07:38.713+00', NULL),
	('D0QYAx3ODsUsiPWjmDXEw9HW8bXZicWB6A5oyY-oymc', '63e8102d-79e8-43d7-b0fb-4988f75ad1db', '2027-03-07 10:07:38.805+00', NULL),
	('IIMOKObmB0ufu3dev4_cvGhXCRxkjb0oOmm9CeK1QVc', '417130a0-2daf-4284-a25f-39144a1261ee', '2027-03-07 10:07:38.831+00', NULL),
	('7Xg_-Dl7wLKN1ZiiTw0frq-QoO88D0cuvdzAuLRFpss', '9a665714-af98-46c2-8125-7fdc46381df1', '2027-03-07 10:07:39.746+00', NULL),
	('EtJO1PPRSzbVSmeWdTBMQGe0H3uBWHCHakgCk43kfZY', 'f6df3dfc-a56a-4191-bb7f-f463d435a0a1', '2027-03-07 10:07:39.776+00', NULL);
INSERT INTO public.refunds OVERRIDING SYSTEM VALUE VALUES
	('73718577-79e2-4aa6-b21a-227b1ea2d9a4', 1, 'ce72c8cc-7428-4bdf-aed3-fd9dd098f470', 5000, 'host_partial', 'paid', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:07:39.394883+00', 0, NULL),
	('df269d5d-fe78-42df-b875-c88c90beef37', 2, '25070b39-8a32-4083-ad47-6d9f010c4388', 30000, 'declined', 'owed', '2027-03-01 07:00:00+00', NULL, '2027-01-06 10:07:39.920497+00', 0, 'The sandbox is failing refunds');
INSERT INTO public.reports VALUES
	('5de3f4f4-6f87-4f86-8213-a859c0fd635e', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'review', '78628138-ac67-4da2-b7c6-11b20cb435bc', '65eda813-9965-43e6-b081-276671c5aa45', '{"text": "분위기가 좋아서 다음에 또 가고 싶어요", "title": "금요일 밤 솔로 파티", "rating": 3}', true, 'abuse', NULL, 'open', '2027-03-01 07:00:00+00', NULL);
INSERT INTO public.reviews VALUES
	('ec3c6c93-7906-444c-81eb-0e0626d024e1', '96b3dc76-414a-4056-bf6e-d7dd3fe75479', '2dbd564a-0858-497c-bfcf-aff89f8248dd', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 5, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00'),
	('78628138-ac67-4da2-b7c6-11b20cb435bc', '0f683209-9582-481e-9f45-aa92e4cbe671', '2dbd564a-0858-497c-bfcf-aff89f8248dd', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '65eda813-9965-43e6-b081-276671c5aa45', 3, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.seat_alerts VALUES
	('83a25018-ed3b-452b-af45-7fc50a10a55b', '65eda813-9965-43e6-b081-276671c5aa45');
INSERT INTO public.sessions VALUES
	('9ef5693e-fc87-4eab-a221-13fab8410654', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54'),
	('63e8102d-79e8-43d7-b0fb-4988f75ad1db', '5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5'),
	('417130a0-2daf-4284-a25f-39144a1261ee', '65eda813-9965-43e6-b081-276671c5aa45'),
	('9a665714-af98-46c2-8125-7fdc46381df1', '9831eed3-784f-471f-a36c-73d21c02eb09'),
	('f6df3dfc-a56a-4191-bb7f-f463d435a0a1', 'e431e896-f17a-4b17-9c01-fd0bb8b8b309');
INSERT INTO public.staff_invites VALUES
	('eqx_YtsbCQLAr0-sc_vsDOcwakjpPkGNL-_qO-WJ7ZY', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', '2027-03-08 03:00:00+00', '4abb58b2-a196-4b0e-bf70-800cc8e5fc54'),
	('Ck40cHwn9xf_8458ivGTbZc3HyTr_v-rk8YGGqveSlE', '8aa02ce4-4413-44f6-9678-87320ad76397', '2027-03-08 07:00:00+00', '9831eed3-784f-471f-a36c-73d21c02eb09');
INSERT INTO public.users VALUES
	('4abb58b2-a196-4b0e-bf70-800cc8e5fc54', '3d742e36-a138-4dd5-b168-8ce84f8851b1', '달빛지기', '1996-03-05', DEFAULT, 'female', 'a5e621ab-00d2-47cc-9bb1-b1aa3dd2eaee', false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('5fb360ad-d3d8-4d8d-ae9d-5905c067bfe5', 'c9013042-a3b2-4a18-b780-d17173462c58', '손님1', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('65eda813-9965-43e6-b081-276671c5aa45', '8b4830f7-82e5-411a-9295-209b43e75e70', '손님2', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('1169dbef-01d7-4f4f-8ac3-7b9d255e2659', NULL, NULL, NULL, DEFAULT, NULL, NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00'),
	('e431e896-f17a-4b17-9c01-fd0bb8b8b309', '90fdbb27-9484-45d2-8372-3def7bac7ac9', '봄날', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL),
	('9831eed3-784f-471f-a36c-73d21c02eb09', '426f0c33-a0d1-470b-9288-ca2957089634', '달빛지기', '1996-03-05', DEFAULT, 'female', '8aa02ce4-4413-44f6-9678-87320ad76397', false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL);
SELECT pg_catalog.setval('public.application_steps_seq_seq', 13, true);
SELECT pg_catalog.setval('public.applications_seq_seq', 4, true);
SELECT pg_catalog.setval('public.door_log_id_seq', 2, true);
SELECT pg_catalog.setval('public.payments_seq_seq', 2, true);
SELECT pg_catalog.setval('public.refunds_seq_seq', 2, true);
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_pkey PRIMARY KEY (application_id, seq);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_submission_key UNIQUE (submission);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_id_name_key UNIQUE (id, name);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_pkey PRIMARY KEY (user_id, room_id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.door_log
    ADD CONSTRAINT door_log_pkey PRIMARY KEY (event_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_seq_key UNIQUE (room_id, seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_room_id_client_id_key UNIQUE (sender_id, room_id, client_id);
ALTER TABLE ONLY public.meta
    ADD CONSTRAINT meta_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_key UNIQUE (application_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_pkey PRIMARY KEY (event_id, user_id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_pkey PRIMARY KEY (application_id, starts_at, hours_before);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_pkey PRIMARY KEY (subject_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject_key UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX applications_event_id_created_at_id_idx ON public.applications USING btree (event_id, created_at, id);
CREATE INDEX applications_event_id_status_created_at_id_idx ON public.applications USING btree (event_id, status, created_at, id);
CREATE INDEX applications_left_idx ON public.applications USING btree ("left"(check_in_code, 8));
CREATE INDEX applications_user_id_created_at_id_idx ON public.applications USING btree (user_id, created_at, id);
CREATE INDEX applications_user_id_ended_at_id_idx ON public.applications USING btree (user_id, ended_at, id) WHERE (ended_at IS NOT NULL);
CREATE INDEX applications_user_id_event_id_seq_idx ON public.applications USING btree (user_id, event_id, seq);
CREATE INDEX applications_user_id_event_starts_at_id_idx ON public.applications USING btree (user_id, event_starts_at, id);
CREATE INDEX audit_entries_at_id_idx ON public.audit_entries USING btree (at, id);
CREATE INDEX banners_ends_at_idx ON public.banners USING btree (ends_at);
CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);
CREATE INDEX blocks_blocker_id_created_at_idx ON public.blocks USING btree (blocker_id, created_at);
CREATE INDEX businesses_created_at_id_idx ON public.businesses USING btree (created_at, id);
CREATE UNIQUE INDEX charged_once ON public.payments USING btree (application_id) WHERE (status <> 'failed'::text);
CREATE UNIQUE INDEX door_log_application_id_result_scan_id_idx ON public.door_log USING btree (application_id, result, scan_id) WHERE offline;
CREATE INDEX door_log_happened_at_idx ON public.door_log USING brin (happened_at);
CREATE INDEX events_business_id_starts_at_id_idx ON public.events USING btree (business_id, starts_at, id);
CREATE INDEX events_photo_ids_idx ON public.events USING gin (photo_ids) WHERE (photo_ids <> '{}'::uuid[]);
CREATE INDEX idempotency_keys_created_at_idx ON public.idempotency_keys USING btree (created_at);
CREATE INDEX idempotency_keys_named_ids_idx ON public.idempotency_keys USING gin (named_ids jsonb_path_ops) WHERE (named_ids IS NOT NULL);
CREATE INDEX listings_business_id_idx ON public.listings USING btree (business_id);
CREATE INDEX listings_cell_starts_at_id_idx ON public.listings USING btree (cell, starts_at, id);
CREATE INDEX listings_district_starts_at_id_idx ON public.listings USING btree (district, starts_at, id);
CREATE INDEX listings_region_starts_at_id_idx ON public.listings USING btree (region, starts_at, id);
CREATE INDEX listings_starts_at_id_idx ON public.listings USING btree (starts_at, id);
CREATE INDEX listings_wide_cell_starts_at_id_idx ON public.listings USING btree (wide_cell, starts_at, id);
CREATE INDEX messages_sent_at_idx ON public.messages USING brin (sent_at);
CREATE INDEX notifications_created_at_idx ON public.notifications USING brin (created_at);
CREATE INDEX notifications_user_id_created_at_id_idx ON public.notifications USING btree (user_id, created_at, id);
CREATE INDEX notifications_user_id_idx ON public.notifications USING btree (user_id) WHERE (NOT read);
CREATE UNIQUE INDEX one_active_application ON public.applications USING btree (user_id, event_id) WHERE ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text])) OR (end_reason = 'declined'::text));
CREATE UNIQUE INDEX one_notice_per_room ON public.notifications USING btree (user_id, target_id) WHERE (kind = 'message'::text);
CREATE UNIQUE INDEX one_operator_per_name ON public.operators USING btree (name) WHERE (password_hash IS NOT NULL);
CREATE UNIQUE INDEX one_standing_report ON public.reports USING btree (reporter_id, target_type, target_id) WHERE (status <> 'dismissed'::text);
CREATE INDEX open_charges ON public.payments USING btree (tried_at) WHERE (status = 'authorized'::text);
CREATE INDEX owed_refunds ON public.refunds USING btree (tried_at) WHERE (status = 'owed'::text);
CREATE INDEX payments_application_id_seq_idx ON public.payments USING btree (application_id, seq);
CREATE INDEX payments_created_at_idx ON public.payments USING brin (created_at);
CREATE INDEX payments_user_id_created_at_id_idx ON public.payments USING btree (user_id, created_at, id);
CREATE INDEX photos_business_id_idx ON public.photos USING btree (business_id) WHERE (NOT seen_in_use);
CREATE INDEX photos_check_at_idx ON public.photos USING btree (check_at);
CREATE INDEX refresh_tokens_expires_at_idx ON public.refresh_tokens USING btree (expires_at);
CREATE INDEX refresh_tokens_session_id_idx ON public.refresh_tokens USING btree (session_id);
CREATE INDEX refunds_payment_id_seq_idx ON public.refunds USING btree (payment_id, seq);
CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);
CREATE INDEX reports_created_at_id_idx ON public.reports USING btree (created_at, id) WHERE (status = 'open'::text);
CREATE INDEX reports_reporter_id_created_at_id_idx ON public.reports USING btree (reporter_id, created_at, id);
CREATE INDEX reports_resolved_at_idx ON public.reports USING btree (resolved_at) WHERE (resolved_at IS NOT NULL);
CREATE INDEX reports_target_id_idx ON public.reports USING btree (target_id);
CREATE INDEX reviews_business_id_created_at_id_idx ON public.reviews USING btree (business_id, created_at, id) WHERE visible;
CREATE INDEX reviews_user_id_idx ON public.reviews USING btree (user_id);
CREATE INDEX seat_alerts_user_id_idx ON public.seat_alerts USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX staff_invites_business_id_idx ON public.staff_invites USING btree (business_id);
CREATE INDEX unfinished_events ON public.events USING btree (ends_at) WHERE (status = ANY (ARRAY['open'::text, 'closed'::text]));
CREATE INDEX users_business_id_idx ON public.users USING btree (business_id) WHERE (business_id IS NOT NULL);
CREATE INDEX users_search_form_idx ON public.users USING btree (public.search_form(nickname));
CREATE INDEX users_suspended_at_id_idx ON public.users USING btree (suspended_at, id) WHERE (suspended_at IS NOT NULL);
CREATE INDEX waiting_applications ON public.applications USING btree (event_id) WHERE (status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text]));
CREATE TRIGGER add_inserted AFTER INSERT ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE TRIGGER add_updated AFTER UPDATE ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE TRIGGER read_author_hidden BEFORE INSERT ON public.reviews FOR EACH ROW EXECUTE FUNCTION public.read_author_hidden();
CREATE TRIGGER read_event_start BEFORE INSERT ON public.applications FOR EACH ROW EXECUTE FUNCTION public.read_event_start();
CREATE TRIGGER relist_when_added AFTER INSERT ON public.events FOR EACH ROW WHEN ((new.status = 'open'::text)) EXECUTE FUNCTION public.relist_event();
CREATE TRIGGER relist_when_edited AFTER DELETE OR UPDATE OF business_id, title, type, region, district, venue_name, venue_area, approx_lat, approx_lng, starts_at, apply_until, answer_by, fee_krw, capacity, female_capacity, female_fee_krw, female_born_from, female_born_to, male_capacity, male_fee_krw, male_born_from, male_born_to, status, hidden ON public.events FOR EACH ROW EXECUTE FUNCTION public.relist_event();
CREATE TRIGGER relist_when_filled_or_freed AFTER UPDATE ON public.events FOR EACH ROW WHEN (((((old.approved_count < old.capacity) AND (old.female_approved < COALESCE(old.female_capacity, old.capacity))) <> ((new.approved_count < new.capacity) AND (new.female_approved < COALESCE(new.female_capacity, new.capacity)))) OR (((old.approved_count < old.capacity) AND (old.male_approved < COALESCE(old.male_capacity, old.capacity))) <> ((new.approved_count < new.capacity) AND (new.male_approved < COALESCE(new.male_capacity, new.capacity)))))) EXECUTE FUNCTION public.relist_event();
CREATE TRIGGER relist_when_renamed AFTER UPDATE OF name ON public.businesses FOR EACH ROW WHEN ((old.name <> new.name)) EXECUTE FUNCTION public.relist_business();
CREATE TRIGGER spread_author_hidden AFTER UPDATE OF hidden ON public.users FOR EACH ROW WHEN ((old.hidden <> new.hidden)) EXECUTE FUNCTION public.spread_author_hidden();
CREATE TRIGGER spread_event_start AFTER UPDATE OF starts_at ON public.events FOR EACH ROW WHEN ((old.starts_at <> new.starts_at)) EXECUTE FUNCTION public.spread_event_start();
CREATE TRIGGER subtract_deleted AFTER DELETE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_photo_id_fkey FOREIGN KEY (photo_id) REFERENCES public.photos(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_id_fkey FOREIGN KEY (id) REFERENCES public.events(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.chat_rooms(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_used_by_fkey FOREIGN KEY (used_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
