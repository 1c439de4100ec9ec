package console

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/web"
)

// anyone is the role of a route that needs no session.
const anyone audit.Role = "anyone"

const defaultMaxBodyBytes = 512 << 10

type route struct {
	// pattern is an http.ServeMux pattern: a method and a path.
	pattern string
	// role is the lowest role that may call the route.
	role   audit.Role
	handle func(*request) error
	// formPage shows the form again, with the typed values and the errors, when handle refuses the input.
	formPage func(*request) error
	// maxBodyBytes overrides defaultMaxBodyBytes.
	maxBodyBytes int64
}

func (c *console) newRouteHandler(route route) http.Handler {
	if route.role == "" {
		panic(fmt.Sprintf("console route %q has no role", route.pattern))
	}
	return http.HandlerFunc(func(w http.ResponseWriter, httpRequest *http.Request) {
		r := c.newRequest(w, httpRequest)
		if err := r.serve(route); err != nil {
			r.renderError(err)
		}
	})
}

func (r *request) serve(route route) error {
	if err := r.authorize(route.role); err != nil {
		return err
	}
	err := r.parseForm(cmp.Or(route.maxBodyBytes, defaultMaxBodyBytes))
	if err == nil {
		r.selectMunicipality()
		err = route.handle(r)
	}
	if refusal, ok := errors.AsType[*problem.Error](err); ok && route.formPage != nil && isCorrectable(refusal) {
		r.form.refusal, r.status = refusal, web.StatusOf(refusal.Code)
		if r.Method != http.MethodGet {
			r.pageURL = r.getReferringURL()
		}
		return route.formPage(r)
	}
	return err
}

func (r *request) authorize(role audit.Role) error {
	member, err := r.console.services.Staff.Authenticate(r.ctx, r.getCookie(sessionCookie))
	if role == anyone && problem.CodeOf(err) == problem.SessionInvalid {
		return nil
	}
	if err != nil {
		return err
	}
	r.member, r.actor = &member, member.Actor()
	r.selectMunicipality()
	if role != anyone && !member.Role.Includes(role) {
		return problem.New(problem.Forbidden, "role %s does not include role %s", member.Role, role)
	}
	return nil
}

// isCorrectable reports whether refusal belongs on the form rather than on an error page.
func isCorrectable(refusal *problem.Error) bool {
	return !slices.Contains([]problem.Code{problem.Forbidden, problem.NotFound, problem.SessionInvalid}, refusal.Code)
}

type errorPage struct {
	Code    problem.Code
	Message string
	BackURL string
}

// renderError is the console's only mapping from an error to a response.
func (r *request) renderError(err error) {
	logger := r.console.services.Logger
	failure := web.ToProblem(r.ctx, logger, err)
	if failure.Code == problem.SessionInvalid {
		query := url.Values{"next": {r.getReturnURL().String()}}
		if r.getCookie(sessionCookie) != "" {
			query.Set("expired", "true")
		}
		http.Redirect(r.writer, r.Request, signInPath+"?"+query.Encode(), http.StatusSeeOther)
		return
	}
	r.status = web.StatusOf(failure.Code)
	if r.status >= http.StatusInternalServerError {
		// The sidebar reads the database, which may be the cause.
		r.member = nil
	}
	r.form.refusal = nil
	data := errorPage{Code: failure.Code, Message: r.locale.describeProblem("error", failure), BackURL: r.getReferringURL().String()}
	if err := r.render("error/error", data); err != nil {
		logger.ErrorContext(r.ctx, "error page not rendered", "error", err)
		http.Error(r.writer, data.Message, r.status)
	}
}
